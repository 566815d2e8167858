id: describe_your_day
title: From noon to night
goal: Talk through the rest of your day.
grammar: []
words:
  - id: dupur
    script: দুপুর
    romanization: dupur
    english: midday
    partOfSpeech: noun
    searchTerms: [noon, lunchtime]
  - id: bikel
    script: বিকেল
    romanization: bikel
    english: late afternoon
    partOfSpeech: noun
  - id: shondha
    script: সন্ধ্যা
    romanization: shondha
    english: evening
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: সন্ধে, romanization: shondhe }
  - id: rat
    script: রাত
    romanization: rat
    english: night
    partOfSpeech: noun
  - id: ofish
    script: অফিস
    romanization: ôfish
    english: office
    partOfSpeech: noun
  - id: fera
    script: ফেরা
    romanization: fera
    english: to return
    partOfSpeech: verb
  - id: ghumano
    script: ঘুমানো
    romanization: ghumano
    english: to sleep
    partOfSpeech: verb
