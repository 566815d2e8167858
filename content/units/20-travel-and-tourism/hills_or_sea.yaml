id: hills_or_sea
title: Hills or sea?
goal: Plan a trip and its cost.
grammar: []
words:
  - id: pahar
    script: পাহাড়
    romanization: pahaṛ
    english: hill, mountain
    partOfSpeech: noun
  - id: shomudro
    script: সমুদ্র
    romanization: shomudro
    english: sea
    partOfSpeech: noun
    searchTerms: [ocean, beach]
  - id: khoroch
    script: খরচ
    romanization: khôroch
    english: expense
    partOfSpeech: noun
    synonyms: [dam, bhara]
    searchTerms: [cost]
  - id: gochhano
    script: গোছানো
    romanization: gochhano
    english: to pack, to tidy
    partOfSpeech: verb
  - id: bhor
    script: ভোর
    romanization: bhor
    english: early morning
    partOfSpeech: noun
    synonyms: [shokal, usha]
    searchTerms: [dawn]
  - id: bebostha
    script: ব্যবস্থা
    romanization: bêbostha
    english: arrangement
    partOfSpeech: noun
