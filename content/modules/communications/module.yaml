order: 15
title: Communications & GMDSS
shortTitle: Communications
description: Radio procedure, distress alerting and safety information.
