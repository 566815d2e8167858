id: travel_by_river
title: Travel by river
goal: Take a ferry and chat about the trip.
grammar: []
words:
  - id: lonch
    script: লঞ্চ
    romanization: lônch
    english: river ferry
    partOfSpeech: noun
    synonyms: [nouka]
    searchTerms: [launch]
  - id: ghat
    script: ঘাট
    romanization: ghaṭ
    english: landing, river steps
    partOfSpeech: noun
  - id: sit
    script: সিট
    romanization: siṭ
    english: seat
    partOfSpeech: noun
  - id: jatri
    script: যাত্রী
    romanization: jatri
    english: passenger
    partOfSpeech: noun
  - id: drishsho
    script: দৃশ্য
    romanization: drishsho
    english: view, scene
    partOfSpeech: noun
  - id: par_howa
    script: পার হওয়া
    romanization: par hôwa
    english: to cross
    partOfSpeech: verb
