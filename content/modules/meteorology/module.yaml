order: 6
title: Meteorology
shortTitle: Meteorology
description: Read the sky, the barometer and the synoptic chart.
