id: 18
title: Opinions and preferences
shortTitle: Opinions
bengaliTitle: { script: মতামত, romanization: môtamôt }
description: Say what you love, how you feel and why you disagree.
icon: heart
isFree: false
lessons:
  - talk_about_hobbies
  - give_your_opinion
  - agree_and_disagree
  - say_how_you_feel
  - whichever_you_like
words:
  - id: futbol
    script: ফুটবল
    romanization: fuṭbôl
    english: soccer
    partOfSpeech: noun
    searchTerms: [football]
  - id: natok
    script: নাটক
    romanization: naṭok
    english: play, drama
    partOfSpeech: noun
  - id: dukkho
    script: দুঃখ
    romanization: dukkho
    english: sorrow
    partOfSpeech: noun
    synonyms: [koshto, betha]
    searchTerms: [sadness]
  - id: birokto
    script: বিরক্ত
    romanization: birôkto
    english: annoyed
    partOfSpeech: adjective
  - id: odbhut
    script: অদ্ভুত
    romanization: ôdbhut
    english: strange
    partOfSpeech: adjective
  - id: mittha
    script: মিথ্যা
    romanization: mittha
    english: lie, false
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: মিথ্যে, romanization: mitthe }
  - id: sroddha
    script: শ্রদ্ধা
    romanization: sroddha
    english: respect
    partOfSpeech: noun
