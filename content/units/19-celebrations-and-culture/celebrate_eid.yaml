id: celebrate_eid
title: Celebrate Eid
goal: Exchange Eid greetings and visit a family.
grammar: []
words:
  - id: id
    script: ঈদ
    romanization: id
    english: Eid
    partOfSpeech: noun
  - id: id_mobarok
    script: ঈদ মোবারক
    romanization: id mobarok
    english: happy Eid
    partOfSpeech: phrase
    searchTerms: [eid mubarak]
  - id: namaj
    script: নামাজ
    romanization: namaj
    english: Muslim prayer
    partOfSpeech: noun
  - id: roja
    script: রোজা
    romanization: roja
    english: Ramadan fast
    partOfSpeech: noun
  - id: shemai
    script: সেমাই
    romanization: shemai
    english: sweet vermicelli
    partOfSpeech: noun
  - id: attiyo
    script: আত্মীয়
    romanization: attiyo
    english: relative
    partOfSpeech: noun
