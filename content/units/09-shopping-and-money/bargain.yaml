id: bargain
title: Bargain a little
goal: Ask for a lower price.
grammar: []
words:
  - id: komano
    script: কমানো
    romanization: kômano
    english: to reduce
    partOfSpeech: verb
    searchTerms: [lower]
  - id: dami
    script: দামি
    romanization: dami
    english: expensive
    partOfSpeech: adjective
  - id: shosta
    script: সস্তা
    romanization: shôsta
    english: cheap
    partOfSpeech: adjective
  - id: hajar
    script: হাজার
    romanization: hajar
    english: thousand
    partOfSpeech: number
    searchTerms: ['1000', ১০০০]
  - id: dekhano
    script: দেখানো
    romanization: dêkhano
    english: to show
    partOfSpeech: verb
  - id: chollish
    script: চল্লিশ
    romanization: chollish
    english: forty
    partOfSpeech: number
    searchTerms: ['40', ৪০]
