id: change_of_plan
title: A change of plan
goal: Cancel politely and suggest another time.
grammar: []
words:
  - id: batil
    script: বাতিল
    romanization: batil
    english: canceled
    partOfSpeech: adjective
    searchTerms: [cancel]
  - id: oshubidha
    script: অসুবিধা
    romanization: ôshubidha
    english: inconvenience
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: অসুবিধে, romanization: ôshubidhe }
    synonyms: [shomoshsha]
  - id: borong
    script: বরং
    romanization: bôrong
    english: rather, instead
    partOfSpeech: adverb
  - id: ashole
    script: আসলে
    romanization: ashole
    english: actually
    partOfSpeech: adverb
  - id: nishchit
    script: নিশ্চিত
    romanization: nishchit
    english: sure, confirmed
    partOfSpeech: adjective
  - id: mone_kora
    script: মনে করা
    romanization: mone kôra
    english: to suppose, to mind
    partOfSpeech: verb
    synonyms: [mone_howa]
  - id: kotha_dewa
    script: কথা দেওয়া
    romanization: kôtha dewa
    english: to promise
    partOfSpeech: verb
