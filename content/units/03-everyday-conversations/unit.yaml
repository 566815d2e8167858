id: 3
title: Everyday conversations
shortTitle: Everyday talk
bengaliTitle: { script: কথাবার্তা, romanization: kôthabarta }
description: Ask for things, share a meal and keep a chat going.
icon: chatbubbles
isFree: true
lessons:
  - ask_for_a_drink
  - sit_down_to_eat
  - count_to_five
  - talk_about_your_bengali
  - whats_new
words:
  - id: shunno
    script: শূন্য
    romanization: shunno
    english: zero
    partOfSpeech: number
    searchTerms: ['0', ০]
  - id: nani
    script: নানি
    romanization: nani
    english: mother’s mother (Muslim families)
    partOfSpeech: noun
    synonyms: [didima]
    searchTerms: [grandmother]
  - id: dadu
    script: দাদু
    romanization: dadu
    english: grandpa
    partOfSpeech: noun
    synonyms: [nana]
    searchTerms: [grandfather]
  - id: shubho_shokal
    script: শুভ সকাল
    romanization: shubho shôkal
    english: good morning
    partOfSpeech: phrase
  - id: shubho_ratri
    script: শুভ রাত্রি
    romanization: shubho ratri
    english: good night
    partOfSpeech: phrase
