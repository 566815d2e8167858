id: where_are_you_from
title: Where are you from?
goal: Say where you are from and where you live.
grammar: [locative, present]
words:
  - id: bari
    script: বাড়ি
    romanization: baṛi
    english: home, house
    partOfSpeech: noun
  - id: kothay
    script: কোথায়
    romanization: kothay
    english: where
    partOfSpeech: adverb
    forms:
      - { script: কোথা, romanization: kotha, english: where (before থেকে) }
  - id: desh
    script: দেশ
    romanization: desh
    english: country, homeland
    partOfSpeech: noun
  - id: thaka
    script: থাকা
    romanization: thaka
    english: to live, to stay
    partOfSpeech: verb
  - id: bangla
    script: বাংলা
    romanization: bangla
    english: Bengali (language)
    partOfSpeech: noun
  - id: kintu
    script: কিন্তু
    romanization: kintu
    english: but
    partOfSpeech: conjunction
  - id: to
    script: তো
    romanization: to
    english: of course, you know
    partOfSpeech: particle
