id: 22
title: Fluency and dialogues
shortTitle: Fluency
bengaliTitle: { script: আড্ডা, romanization: aḍḍa }
description: Hold your own in long, natural conversations.
icon: ribbon
isFree: false
lessons:
  - keep_a_chat_going
  - tea_with_the_neighbors
  - clear_up_a_misunderstanding
  - tell_your_bengali_story
  - until_next_time
words:
  - id: nati
    script: নাতি
    romanization: nati
    english: grandson
    partOfSpeech: noun
  - id: natni
    script: নাতনি
    romanization: natni
    english: granddaughter
    partOfSpeech: noun
  - id: jamai
    script: জামাই
    romanization: jamai
    english: son-in-law
    partOfSpeech: noun
  - id: shomporko
    script: সম্পর্ক
    romanization: shômporko
    english: relationship
    partOfSpeech: noun
  - id: prithibi
    script: পৃথিবী
    romanization: prithibi
    english: world, earth
    partOfSpeech: noun
  - id: shanti
    script: শান্তি
    romanization: shanti
    english: peace
    partOfSpeech: noun
  - id: shadhinota
    script: স্বাধীনতা
    romanization: shadhinôta
    english: independence, freedom
    partOfSpeech: noun
  - id: shagotom
    script: স্বাগতম
    romanization: shagôtom
    english: welcome
    partOfSpeech: interjection
