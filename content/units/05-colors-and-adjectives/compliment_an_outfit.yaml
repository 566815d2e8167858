id: compliment_an_outfit
title: Pay a compliment
goal: Admire what someone is wearing.
grammar: [liking]
words:
  - id: shundor
    script: সুন্দর
    romanization: shundôr
    english: beautiful
    partOfSpeech: adjective
    searchTerms: [pretty, nice]
  - id: notun
    script: নতুন
    romanization: notun
    english: new
    partOfSpeech: adjective
  - id: shari
    script: শাড়ি
    romanization: shaṛi
    english: sari
    partOfSpeech: noun
  - id: jama
    script: জামা
    romanization: jama
    english: shirt, dress
    partOfSpeech: noun
  - id: holud
    script: হলুদ
    romanization: holud
    english: yellow, turmeric
    partOfSpeech: adjective
  - id: bhalo_laga
    script: ভালো লাগা
    romanization: bhalo laga
    english: to like, to feel good
    partOfSpeech: verb
    synonyms: [laga, dorkar]
