order: 14
title: ISM, MLC, Flag & Survey
shortTitle: Compliance
description: The conventions, certificates and duties behind a commercial yacht.
