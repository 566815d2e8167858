id: hows_the_weather
title: How’s the weather?
goal: Make small talk about the weather.
grammar: []
words:
  - id: abohawa
    script: আবহাওয়া
    romanization: abohawa
    english: weather
    partOfSpeech: noun
  - id: rod
    script: রোদ
    romanization: rod
    english: sunshine
    partOfSpeech: noun
    searchTerms: [sunny]
  - id: akash
    script: আকাশ
    romanization: akash
    english: sky
    partOfSpeech: noun
  - id: megh
    script: মেঘ
    romanization: megh
    english: cloud
    partOfSpeech: noun
  - id: batash
    script: বাতাস
    romanization: batash
    english: wind, air
    partOfSpeech: noun
    searchTerms: [breeze]
  - id: bhishon
    script: ভীষণ
    romanization: bhishon
    english: terribly, extremely
    partOfSpeech: adverb
    synonyms: [khub, onek]
