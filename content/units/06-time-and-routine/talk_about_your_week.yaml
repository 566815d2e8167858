id: talk_about_your_week
title: Your week
goal: Say what you do on your days off.
grammar: []
words:
  - id: din
    script: দিন
    romanization: din
    english: day
    partOfSpeech: noun
  - id: shoptaho
    script: সপ্তাহ
    romanization: shôptaho
    english: week
    partOfSpeech: noun
  - id: chhuti
    script: ছুটি
    romanization: chhuṭi
    english: day off, vacation
    partOfSpeech: noun
    searchTerms: [holiday]
  - id: shukrobar
    script: শুক্রবার
    romanization: shukrobar
    english: Friday
    partOfSpeech: noun
  - id: robibar
    script: রবিবার
    romanization: robibar
    english: Sunday
    partOfSpeech: noun
  - id: majhe_majhe
    script: মাঝে মাঝে
    romanization: majhe majhe
    english: sometimes
    partOfSpeech: adverb
  - id: shobshomoy
    script: সবসময়
    romanization: shôbshômoy
    english: always
    partOfSpeech: adverb
