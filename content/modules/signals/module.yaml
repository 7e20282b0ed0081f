order: 16
title: Signals & Distress
shortTitle: Signals
description: Code flags, Morse, flares, and search and rescue.
