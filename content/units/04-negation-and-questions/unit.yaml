id: 4
title: Negation and questions
shortTitle: Questions
bengaliTitle: { script: প্রশ্ন, romanization: proshno }
description: Say no, say what is missing and ask why, when and which.
icon: help-circle
isFree: false
lessons:
  - say_what_is_missing
  - correct_a_mix_up
  - ask_why_and_when
  - ask_who_is_there
  - decline_politely
words:
  - id: proshno
    script: প্রশ্ন
    romanization: proshno
    english: question
    partOfSpeech: noun
    usageNote: You “do” a question, *proshno kôra*, and the person you ask takes *-ke*.
    culturalNote: Questions about your family, marriage and job come early in an acquaintance. They are meant as friendly interest, and a vague answer is fine.
    examples:
      - script: একটা প্রশ্ন করতে পারি?
        english: May I ask a question?
      - script: আর কোনো প্রশ্ন আছে?
        english: Are there any more questions?
  - id: uttor
    script: উত্তর
    romanization: uttor
    english: answer, north
    partOfSpeech: noun
    usageNote: 'To answer is *uttor dewa*. In the sense of “north” it comes before the place: *uttor kolkata*.'
    culturalNote: 'Both great cities have a north with its own identity: Dhaka’s has a separate city corporation, and Kolkata’s is known for old mansions and narrow lanes.'
    examples:
      - script: আমি উত্তরটা জানি না।
        english: I don’t know the answer.
      - script: মিতা উত্তর কলকাতায় থাকে।
        english: Mita lives in north Kolkata.
  - id: e
    script: এ
    romanization: e
    english: this person (familiar)
    partOfSpeech: pronoun
    synonyms: [ini, eta, ei]
    forms:
      - { script: এর, romanization: er, english: 'this person’s, of this' }
      - { script: একে, romanization: eke, english: to this person }
      - { script: এরা, romanization: era, english: these people }
      - { script: এদের, romanization: eder, english: these people’s }
    usageNote: Use it for someone right beside you. Its possessive *er* also means “of this,” as in *er mane*, “the meaning of this.”
    culturalNote: It suits introducing a friend or a younger sibling. For a parent or any other elder, use *ini*.
    examples:
      - script: এ আমার ছোট ভাই।
        english: This is my younger brother.
      - script: এর মানে@mane কী?
        english: What does this mean?
  - id: ba
    script: বা
    romanization: ba
    english: or (in statements)
    partOfSpeech: conjunction
    synonyms: [naki]
    usageNote: It lists options when either will do. To make someone choose between them, ask with *naki*.
    culturalNote: Signs and official forms often prefer the longer *ôthoba*, but in conversation *ba* is enough.
    examples:
      - script: রিনা বা তানভীরকে বলুন।
        english: Please tell Rina or Tanvir.
      - script: আমি আজ বা কাল যাব।
        english: I’ll go today or tomorrow.
  - id: ebong
    script: এবং
    romanization: ebong
    english: and (formal)
    partOfSpeech: conjunction
    synonyms: [ar]
    usageNote: It joins words or whole clauses, and in a list comes only before the last item. Unlike *ar*, it never means “more.”
    culturalNote: You will hear it in news bulletins, speeches and announcements. At the dinner table people say *ar*.
    examples:
      - script: বাংলাদেশ এবং ভারত প্রতিবেশী দেশ।
        english: Bangladesh and India are neighboring countries.
      - script: আপনার নাম এবং ঠিকানা বলুন।
        english: Please state your name and address.
