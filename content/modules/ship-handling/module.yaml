order: 9
title: Anchoring, Berthing & Ship Handling
shortTitle: Ship handling
description: How a yacht moves, and how to anchor, berth and tow her.
