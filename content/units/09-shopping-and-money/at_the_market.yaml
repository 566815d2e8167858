id: at_the_market
title: At the market
goal: Buy vegetables and eggs by weight or number.
grammar: []
words:
  - id: bajar
    script: বাজার
    romanization: bajar
    english: market
    partOfSpeech: noun
    searchTerms: [bazaar]
  - id: keji
    script: কেজি
    romanization: keji
    english: kilo
    partOfSpeech: noun
    searchTerms: [kilogram, kg]
  - id: adha
    script: আধা
    romanization: adha
    english: half
    partOfSpeech: adjective
    regionalVariant: { region: westBengal, script: আধ, romanization: adh }
  - id: alu
    script: আলু
    romanization: alu
    english: potato
    partOfSpeech: noun
  - id: shobji
    script: সবজি
    romanization: shobji
    english: vegetables
    partOfSpeech: noun
  - id: dim
    script: ডিম
    romanization: ḍim
    english: egg
    partOfSpeech: noun
