id: explain_your_diet
title: No chili, please
goal: Say what you can’t eat.
grammar: []
words:
  - id: morich
    script: মরিচ
    romanization: morich
    english: chili
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: লঙ্কা, romanization: lôngka }
    searchTerms: [chilli, pepper]
  - id: niramish
    script: নিরামিষ
    romanization: niramish
    english: vegetarian
    partOfSpeech: adjective
  - id: tel
    script: তেল
    romanization: tel
    english: oil
    partOfSpeech: noun
  - id: badam
    script: বাদাম
    romanization: badam
    english: nuts, peanuts
    partOfSpeech: noun
  - id: elarji
    script: অ্যালার্জি
    romanization: êlarji
    english: allergy
    partOfSpeech: noun
  - id: bad_dewa
    script: বাদ দেওয়া
    romanization: bad dewa
    english: to leave out
    partOfSpeech: verb
    searchTerms: [skip]
