id: tell_your_life_story
title: Your life story
goal: Say where you were born and how life went on.
grammar: []
words:
  - id: jonmo
    script: জন্ম
    romanization: jônmo
    english: birth
    partOfSpeech: noun
    searchTerms: [born]
  - id: jibon
    script: জীবন
    romanization: jibon
    english: life
    partOfSpeech: noun
  - id: shohor
    script: শহর
    romanization: shôhor
    english: city, town
    partOfSpeech: noun
  - id: bidesh
    script: বিদেশ
    romanization: bidesh
    english: abroad, foreign country
    partOfSpeech: noun
  - id: biye
    script: বিয়ে
    romanization: biye
    english: wedding, marriage
    partOfSpeech: noun
  - id: mara_jawa
    script: মারা যাওয়া
    romanization: mara jawa
    english: to die, to pass away
    partOfSpeech: verb
