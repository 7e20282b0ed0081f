order: 1
title: Navigation & Passage Planning
shortTitle: Navigation
description: Charts, compasses, tides, radar and ECDIS, from plan to landfall.
