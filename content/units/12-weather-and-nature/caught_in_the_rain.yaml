id: caught_in_the_rain
title: Caught in the rain
goal: Say it is raining and borrow an umbrella.
grammar: []
words:
  - id: brishti
    script: বৃষ্টি
    romanization: brishṭi
    english: rain
    partOfSpeech: noun
  - id: chhata
    script: ছাতা
    romanization: chhata
    english: umbrella
    partOfSpeech: noun
  - id: bheja
    script: ভেজা
    romanization: bheja
    english: to get wet
    partOfSpeech: verb
    searchTerms: [wet]
  - id: jhor
    script: ঝড়
    romanization: jhôṛ
    english: storm
    partOfSpeech: noun
  - id: hothat
    script: হঠাৎ
    romanization: hôṭhat
    english: suddenly
    partOfSpeech: adverb
  - id: mone_howa
    script: মনে হওয়া
    romanization: mone hôwa
    english: to seem
    partOfSpeech: verb
