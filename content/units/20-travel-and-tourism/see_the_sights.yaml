id: see_the_sights
title: See the sights
goal: Ask what to see and whether photos are allowed.
grammar: []
words:
  - id: jadughor
    script: জাদুঘর
    romanization: jadughôr
    english: museum
    partOfSpeech: noun
  - id: bikkheto
    script: বিখ্যাত
    romanization: bikkhêto
    english: famous
    partOfSpeech: adjective
  - id: tola_lift
    script: তোলা
    romanization: tola
    english: to lift, to take (a photo)
    partOfSpeech: verb
    synonyms: [newa]
  - id: nishedh
    script: নিষেধ
    romanization: nishedh
    english: forbidden
    partOfSpeech: adjective
    searchTerms: [prohibited]
  - id: bagan
    script: বাগান
    romanization: bagan
    english: garden
    partOfSpeech: noun
  - id: kella
    script: কেল্লা
    romanization: kella
    english: fort
    partOfSpeech: noun
