order: 12
title: Firefighting & Emergencies
shortTitle: Emergencies
description: Your first actions for fire, man overboard, collision and grounding.
