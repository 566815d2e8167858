id: 14
title: Phone and communication
shortTitle: Phone
bengaliTitle: { script: যোগাযোগ, romanization: jogajog }
description: Make calls, swap numbers and leave messages.
icon: call
isFree: false
lessons:
  - answer_the_phone
  - a_bad_connection
  - leave_a_message
  - get_online
  - call_the_relatives
words:
  - id: fufu
    script: ফুফু
    romanization: fufu
    english: father’s sister (Muslim families)
    partOfSpeech: noun
    searchTerms: [aunt]
  - id: pishi
    script: পিসি
    romanization: pishi
    english: father’s sister (Hindu families)
    partOfSpeech: noun
    synonyms: [fufu]
    searchTerms: [aunt]
  - id: bhabi
    script: ভাবি
    romanization: bhabi
    english: brother’s wife (Muslim families)
    partOfSpeech: noun
    searchTerms: [sister-in-law]
  - id: boudi
    script: বৌদি
    romanization: boudi
    english: brother’s wife (Hindu families)
    partOfSpeech: noun
    synonyms: [bhabi]
    searchTerms: [sister-in-law]
  - id: shoshur
    script: শ্বশুর
    romanization: shoshur
    english: father-in-law
    partOfSpeech: noun
  - id: shashuri
    script: শাশুড়ি
    romanization: shashuṛi
    english: mother-in-law
    partOfSpeech: noun
  - id: chithi
    script: চিঠি
    romanization: chiṭhi
    english: letter (mail)
    partOfSpeech: noun
  - id: kompiutar
    script: কম্পিউটার
    romanization: kômpiuṭar
    english: computer
    partOfSpeech: noun
