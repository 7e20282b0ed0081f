order: 3
title: Lights, Shapes & Sound Signals
shortTitle: Lights
description: Tell what she is and where she is heading, by night, by day and in fog.
