order: 7
title: Stability & Watertight Integrity
shortTitle: Stability
description: What keeps a yacht upright and the water outside.
