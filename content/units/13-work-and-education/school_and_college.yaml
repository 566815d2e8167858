id: school_and_college
title: School and college
goal: Ask what and where someone studies.
grammar: []
words:
  - id: skul
    script: স্কুল
    romanization: skul
    english: school
    partOfSpeech: noun
  - id: bishshobiddaloy
    script: বিশ্ববিদ্যালয়
    romanization: bishshobiddalôy
    english: university
    partOfSpeech: noun
  - id: chhatro
    script: ছাত্র
    romanization: chhatro
    english: student
    partOfSpeech: noun
    forms:
      - { script: ছাত্রী, romanization: chhatri, english: female student }
  - id: bishoy
    script: বিষয়
    romanization: bishôy
    english: subject, topic
    partOfSpeech: noun
  - id: itihash
    script: ইতিহাস
    romanization: itihash
    english: history
    partOfSpeech: noun
  - id: porano
    script: পড়ানো
    romanization: pôṛano
    english: to teach
    partOfSpeech: verb
  - id: tini
    script: তিনি
    romanization: tini
    english: he, she (polite, not present)
    partOfSpeech: pronoun
    synonyms: [uni, o, she, ini]
    forms:
      - { script: তিনিও, romanization: tinio, english: he or she too (polite) }
      - { script: তাঁর, romanization: tãr, english: 'his, her (polite)' }
      - { script: তাঁকে, romanization: tãke, english: 'him, her (polite)' }
      - { script: তাঁরা, romanization: tãra, english: they (polite) }
      - { script: তাঁদের, romanization: tãder, english: 'their, them (polite)' }
