id: tell_your_bengali_story
title: How you learned Bengali
goal: Explain how and why you learned the language.
grammar: []
words:
  - id: bangali
    script: বাঙালি
    romanization: bangali
    english: Bengali (person)
    partOfSpeech: noun
    synonyms: [bangla]
  - id: uccharon
    script: উচ্চারণ
    romanization: uccharon
    english: pronunciation
    partOfSpeech: noun
  - id: obbhash
    script: অভ্যাস
    romanization: obbhash
    english: habit, practice
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: অভ্যেস, romanization: obbhesh }
  - id: obhiggota
    script: অভিজ্ঞতা
    romanization: obhiggôta
    english: experience
    partOfSpeech: noun
  - id: ontoto
    script: অন্তত
    romanization: ôntoto
    english: at least
    partOfSpeech: adverb
  - id: emon
    script: এমন
    romanization: êmon
    english: such, like this
    partOfSpeech: adjective
    synonyms: [temon, moto, jemon]
  - id: jeno
    script: যেন
    romanization: jêno
    english: as if, so that (in wishes)
    partOfSpeech: conjunction
    synonyms: [jate]
