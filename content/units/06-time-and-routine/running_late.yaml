id: running_late
title: Running late
goal: Say you are on your way and how long you need.
grammar: [present_continuous]
words:
  - id: deri
    script: দেরি
    romanization: deri
    english: delay, lateness
    partOfSpeech: noun
    searchTerms: [late]
  - id: taratari
    script: তাড়াতাড়ি
    romanization: taṛataṛi
    english: quickly, early
    partOfSpeech: adverb
    searchTerms: [hurry]
  - id: minit
    script: মিনিট
    romanization: miniṭ
    english: minute
    partOfSpeech: noun
  - id: ghonta
    script: ঘণ্টা
    romanization: ghônṭa
    english: hour
    partOfSpeech: noun
  - id: toiri
    script: তৈরি
    romanization: toiri
    english: ready, made
    partOfSpeech: adjective
  - id: age
    script: আগে
    romanization: age
    english: before, earlier
    partOfSpeech: adverb
    searchTerms: [ago]
    forms:
      - { script: আগের, romanization: ager, english: previous }
