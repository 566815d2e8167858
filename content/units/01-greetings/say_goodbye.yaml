id: say_goodbye
title: Say goodbye
goal: Take your leave politely.
grammar: []
words:
  - id: ashi_goodbye
    script: আসি
    romanization: ashi
    english: goodbye (I’ll be off)
    partOfSpeech: phrase
    synonyms: [nomoshkar]
    searchTerms: [bye]
  - id: dekha_hobe
    script: দেখা হবে
    romanization: dêkha hôbe
    english: see you
    partOfSpeech: phrase
    synonyms: [ashi_goodbye]
  - id: allah_hafej
    script: আল্লাহ হাফেজ
    romanization: allah hafej
    english: goodbye (Muslim farewell)
    partOfSpeech: phrase
    synonyms: [ashi_goodbye, dekha_hobe]
    searchTerms: [bye, khoda hafez]
  - id: bhalo_thakben
    script: ভালো থাকবেন
    romanization: bhalo thakben
    english: take care (polite)
    partOfSpeech: phrase
    synonyms: [ashi_goodbye, allah_hafej, dekha_hobe]
  - id: thik_achhe
    script: ঠিক আছে
    romanization: ṭhik achhe
    english: okay, all right
    partOfSpeech: phrase
    synonyms: [he, ji, acchha, thik]
    searchTerms: [ok]
  - id: tahole
    script: তাহলে
    romanization: tahole
    english: in that case, well then
    partOfSpeech: conjunction
  - id: ekhon
    script: এখন
    romanization: êkhon
    english: now
    partOfSpeech: adverb
    forms:
      - { script: এখনই, romanization: êkhoni, english: right now, grammar: emphatic }
  - id: kal
    script: কাল
    romanization: kal
    english: tomorrow, yesterday
    partOfSpeech: adverb
    forms:
      - { script: কালকে, romanization: kalke, english: 'tomorrow, yesterday' }
      - { script: কালকের, romanization: kalker, english: 'tomorrow’s, yesterday’s', grammar: possessive }
