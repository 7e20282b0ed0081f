order: 10
title: Tenders, Toys & Guest Operations
shortTitle: Tenders
description: Launching, driving and water sports with guests kept safe.
