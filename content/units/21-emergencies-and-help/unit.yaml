id: 21
title: Emergencies and help
shortTitle: Emergencies
bengaliTitle: { script: সাহায্য, romanization: shahajjo }
description: Call for help, report a loss and stay safe.
icon: alert-circle
isFree: false
lessons:
  - call_for_help
  - report_an_accident
  - lost_and_found
  - at_the_police_station
  - stay_safe_in_a_storm
words:
  - id: bhumikompo
    script: ভূমিকম্প
    romanization: bhumikômpo
    english: earthquake
    partOfSpeech: noun
  - id: ghurnijhor
    script: ঘূর্ণিঝড়
    romanization: ghurnijhôṛ
    english: cyclone
    partOfSpeech: noun
    synonyms: [jhor]
  - id: mombati
    script: মোমবাতি
    romanization: mombati
    english: candle
    partOfSpeech: noun
  - id: asroy
    script: আশ্রয়
    romanization: asrôy
    english: shelter
    partOfSpeech: noun
  - id: ahoto
    script: আহত
    romanization: ahoto
    english: injured
    partOfSpeech: adjective
  - id: ukil
    script: উকিল
    romanization: ukil
    english: lawyer
    partOfSpeech: noun
  - id: dhakka
    script: ধাক্কা
    romanization: dhakka
    english: push, collision
    partOfSpeech: noun
  - id: mohila
    script: মহিলা
    romanization: mohila
    english: woman
    partOfSpeech: noun
    searchTerms: [lady]
  - id: purush
    script: পুরুষ
    romanization: purush
    english: man, male
    partOfSpeech: noun
    synonyms: [lok, manush]
