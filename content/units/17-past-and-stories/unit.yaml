id: 17
title: Past tense and stories
shortTitle: Stories
bengaliTitle: { script: গল্প, romanization: gôlpo }
description: Share memories and tell a story from start to finish.
icon: book
isFree: false
lessons:
  - tell_what_happened
  - set_the_scene
  - childhood_memories
  - tell_your_life_story
  - tell_a_folk_tale
words:
  - id: septembor
    script: সেপ্টেম্বর
    romanization: sepṭembôr
    english: September
    partOfSpeech: noun
  - id: oktobor
    script: অক্টোবর
    romanization: ôkṭobor
    english: October
    partOfSpeech: noun
  - id: nobhembor
    script: নভেম্বর
    romanization: nôbhembôr
    english: November
    partOfSpeech: noun
  - id: disembor
    script: ডিসেম্বর
    romanization: ḍisembôr
    english: December
    partOfSpeech: noun
  - id: rani
    script: রানি
    romanization: rani
    english: queen
    partOfSpeech: noun
  - id: bhut
    script: ভূত
    romanization: bhut
    english: ghost
    partOfSpeech: noun
  - id: shiyal
    script: শিয়াল
    romanization: shiyal
    english: jackal, fox
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: শেয়াল, romanization: sheyal }
  - id: juddho
    script: যুদ্ধ
    romanization: juddho
    english: war
    partOfSpeech: noun
