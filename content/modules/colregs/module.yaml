order: 2
title: COLREGs
shortTitle: COLREGs
description: Who keeps clear, when and how, in any visibility.
free: true
