order: 4
title: IALA Buoyage
shortTitle: Buoyage
description: Every mark in both regions, and which side to pass it.
