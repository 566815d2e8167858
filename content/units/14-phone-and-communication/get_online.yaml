id: get_online
title: Get online
goal: Buy a SIM card and ask for the Wi-Fi.
grammar: []
words:
  - id: sim
    script: সিম
    romanization: sim
    english: SIM card
    partOfSpeech: noun
  - id: intarnet
    script: ইন্টারনেট
    romanization: inṭarneṭ
    english: internet
    partOfSpeech: noun
    searchTerms: [wifi]
  - id: pasward
    script: পাসওয়ার্ড
    romanization: paswarḍ
    english: password
    partOfSpeech: noun
  - id: charj
    script: চার্জ
    romanization: charj
    english: battery charge
    partOfSpeech: noun
  - id: noshto
    script: নষ্ট
    romanization: nôshṭo
    english: broken, spoiled
    partOfSpeech: adjective
  - id: bebohar_kora
    script: ব্যবহার করা
    romanization: bêbohar kôra
    english: to use
    partOfSpeech: verb
