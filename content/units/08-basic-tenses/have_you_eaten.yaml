id: have_you_eaten
title: Have you eaten?
goal: Say what you have already done.
grammar: [present_perfect]
words:
  - id: shesh
    script: শেষ
    romanization: shesh
    english: end, finished
    partOfSpeech: noun
  - id: shuru
    script: শুরু
    romanization: shuru
    english: start
    partOfSpeech: noun
    searchTerms: [begin]
  - id: pawa
    script: পাওয়া
    romanization: pawa
    english: to get, to find
    partOfSpeech: verb
    searchTerms: [receive]
  - id: eimatro
    script: এইমাত্র
    romanization: eimatro
    english: just now
    partOfSpeech: adverb
  - id: khide
    script: খিদে
    romanization: khide
    english: hunger
    partOfSpeech: noun
    searchTerms: [hungry]
  - id: jinish
    script: জিনিস
    romanization: jinish
    english: thing
    partOfSpeech: noun
