order: 13
title: Pollution Prevention & MARPOL
shortTitle: Pollution
description: What may go over the side, where, and what you record.
