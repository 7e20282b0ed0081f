order: 11
title: Safety & SOLAS
shortTitle: Safety
description: Drills, life-saving appliances, survival and safe working.
