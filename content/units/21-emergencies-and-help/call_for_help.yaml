id: call_for_help
title: Call for help
goal: Raise the alarm and get help fast.
grammar: []
words:
  - id: bachano
    script: বাঁচানো
    romanization: bãchano
    english: to save, to rescue
    partOfSpeech: verb
    synonyms: [shahajjo_kora]
    searchTerms: [help]
  - id: agun
    script: আগুন
    romanization: agun
    english: fire
    partOfSpeech: noun
  - id: bipod
    script: বিপদ
    romanization: bipôd
    english: danger, trouble
    partOfSpeech: noun
    synonyms: [shomoshsha, oshubidha]
  - id: pulish
    script: পুলিশ
    romanization: pulish
    english: police
    partOfSpeech: noun
  - id: shabdhan
    script: সাবধান
    romanization: shabdhan
    english: careful
    partOfSpeech: adjective
    forms:
      - { script: সাবধানে, romanization: shabdhane, english: carefully }
  - id: doya_kore
    script: দয়া করে
    romanization: dôya kore
    english: please
    partOfSpeech: phrase
