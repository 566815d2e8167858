id: pick_a_day
title: Pick a day
goal: Agree on a day to meet.
grammar: []
words:
  - id: shonibar
    script: শনিবার
    romanization: shonibar
    english: Saturday
    partOfSpeech: noun
  - id: monggolbar
    script: মঙ্গলবার
    romanization: monggolbar
    english: Tuesday
    partOfSpeech: noun
  - id: budhbar
    script: বুধবার
    romanization: budhbar
    english: Wednesday
    partOfSpeech: noun
  - id: agami
    script: আগামী
    romanization: agami
    english: next, coming
    partOfSpeech: adjective
    forms:
      - { script: আগামীকাল, romanization: agamikal, english: tomorrow }
  - id: dekha_kora
    script: দেখা করা
    romanization: dêkha kôra
    english: to meet
    partOfSpeech: verb
  - id: tarikh
    script: তারিখ
    romanization: tarikh
    english: date
    partOfSpeech: noun
