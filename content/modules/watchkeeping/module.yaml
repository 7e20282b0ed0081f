order: 5
title: Bridge Watchkeeping & BRM
shortTitle: Watchkeeping
description: Keeping a safe watch and working as a bridge team.
