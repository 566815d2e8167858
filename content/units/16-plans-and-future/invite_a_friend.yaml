id: invite_a_friend
title: Invite a friend
goal: Invite someone over or out.
grammar: [suggestions]
words:
  - id: dawat
    script: দাওয়াত
    romanization: dawat
    english: invitation
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: নেমন্তন্ন, romanization: nemontonno }
  - id: ekshathe
    script: একসাথে
    romanization: êkshathe
    english: together
    partOfSpeech: adverb
    regionalVariant: { region: westBengal, script: একসঙ্গে, romanization: êkshôngge }
  - id: berano
    script: বেড়ানো
    romanization: beṛano
    english: to go on an outing, to visit
    partOfSpeech: verb
    synonyms: [ghora]
  - id: adda
    script: আড্ডা
    romanization: aḍḍa
    english: long friendly chat
    partOfSpeech: noun
    synonyms: [kotha]
    searchTerms: [hang out]
  - id: raji
    script: রাজি
    romanization: raji
    english: willing, agreed
    partOfSpeech: adjective
  - id: kothao
    script: কোথাও
    romanization: kothao
    english: somewhere, anywhere
    partOfSpeech: adverb
    searchTerms: [nowhere]
