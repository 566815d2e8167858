id: 11
title: Directions and transport
shortTitle: Directions
bengaliTitle: { script: যাতায়াত, romanization: jatayat }
description: Ask the way and get around by rickshaw, bus and train.
icon: bus
isFree: false
lessons:
  - ask_the_way
  - find_a_landmark
  - take_a_rickshaw
  - catch_a_bus_or_train
  - stuck_in_traffic
words:
  - id: dokkhin
    script: দক্ষিণ
    romanization: dokkhin
    english: south
    partOfSpeech: noun
  - id: purbo
    script: পূর্ব
    romanization: purbo
    english: east
    partOfSpeech: noun
  - id: poshchim
    script: পশ্চিম
    romanization: poshchim
    english: west
    partOfSpeech: noun
  - id: goli
    script: গলি
    romanization: goli
    english: lane, alley
    partOfSpeech: noun
  - id: shetu
    script: সেতু
    romanization: shetu
    english: bridge
    partOfSpeech: noun
  - id: teksi
    script: ট্যাক্সি
    romanization: ṭêksi
    english: taxi
    partOfSpeech: noun
    searchTerms: [cab]
  - id: saikel
    script: সাইকেল
    romanization: saikel
    english: bicycle
    partOfSpeech: noun
    searchTerms: [bike]
  - id: metro
    script: মেট্রো
    romanization: meṭro
    english: metro
    partOfSpeech: noun
    searchTerms: [subway]
