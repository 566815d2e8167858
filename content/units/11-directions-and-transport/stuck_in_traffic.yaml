id: stuck_in_traffic
title: Stuck in traffic
goal: Say where you are and when you will arrive.
grammar: [compound_verbs]
words:
  - id: gari
    script: গাড়ি
    romanization: gaṛi
    english: car
    partOfSpeech: noun
    searchTerms: [vehicle]
  - id: jem
    script: জ্যাম
    romanization: jêm
    english: traffic jam
    partOfSpeech: noun
  - id: pouchhano
    script: পৌঁছানো
    romanization: põuchhano
    english: to arrive
    partOfSpeech: verb
    synonyms: [asha_come]
    searchTerms: [reach]
  - id: kotokkhon
    script: কতক্ষণ
    romanization: kôtokkhon
    english: how long (in minutes or hours)
    partOfSpeech: adverb
    synonyms: [kotodin]
  - id: pray
    script: প্রায়
    romanization: pray
    english: almost, about
    partOfSpeech: adverb
  - id: bhir
    script: ভিড়
    romanization: bhiṛ
    english: crowd
    partOfSpeech: noun
  - id: opekkha_kora
    script: অপেক্ষা করা
    romanization: ôpekkha kôra
    english: to wait
    partOfSpeech: verb
    synonyms: [thama, darano]
    forms:
      - { script: অপেক্ষা, romanization: ôpekkha, english: wait }
