order: 8
title: Yacht Construction & Equipment
shortTitle: Construction
description: Hull, machinery, ropes and lifting gear, and how to look after them.
