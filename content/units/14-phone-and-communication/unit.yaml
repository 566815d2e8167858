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
    usageNote: You will also hear *fupu* and *fupi*. Her husband is your *fufa*.
    culturalNote: Cousins are named after the relative who links you, so her son is your *fufato bhai*. In conversation he is simply your brother.
    examples:
      - script: আমার ফুফু খুলনায় থাকেন।
        english: My father’s sister lives in Khulna.
      - script: ফুফু, ভেতরে এসে বসুন।
        english: Auntie, please come in and sit down.
  - id: pishi
    script: পিসি
    romanization: pishi
    english: father’s sister (Hindu families)
    partOfSpeech: noun
    synonyms: [fufu]
    searchTerms: [aunt]
    usageNote: 'Add *-ma* for extra respect: *pishima*. Her husband is *pishemôshai*, or *pishe* for short.'
    culturalNote: A well-known lullaby calls on the *ghumpaṛani mashi pishi*, the sleep-bringing aunts from both sides of the family.
    examples:
      - script: পিসি আমাকে গান@gan শিখিয়েছেন।
        english: My father’s sister taught me to sing.
      - script: এটা আমার পিসির বাড়ি@bari।
        english: This is my aunt’s house.
  - id: bhabi
    script: ভাবি
    romanization: bhabi
    english: brother’s wife (Muslim families)
    partOfSpeech: noun
    searchTerms: [sister-in-law]
    usageNote: Use it for an older brother’s wife, alone or after her name. A younger brother’s wife is usually called by name.
    culturalNote: In Bangladesh the wife of a friend or colleague is *bhabi* too, and married neighbors often call each other by it.
    examples:
      - script: ভাবি@bhabi, রান্না দারুণ হয়েছে!
        english: The food is wonderful, sister-in-law!
      - script: ভাইয়া আর ভাবি@bhabi কাল আসবেন।
        english: My older brother and his wife are coming tomorrow.
  - id: boudi
    script: বৌদি
    romanization: boudi
    english: brother’s wife (Hindu families)
    partOfSpeech: noun
    synonyms: [bhabi]
    searchTerms: [sister-in-law]
    usageNote: It joins *bou*, wife, to the *di* of *didi*. If you call a man *dada*, his wife is your *boudi*.
    culturalNote: By custom a *boudi* and her husband’s younger siblings may tease each other freely, and she is often the first to hear their secrets.
    examples:
      - script: বৌদি, দাদা বাড়িতে আছেন?
        english: Sister-in-law, is my brother at home?
      - script: বৌদির হাতের রান্না খুব ভালো।
        english: My sister-in-law’s cooking is very good.
  - id: shoshur
    script: শ্বশুর
    romanization: shoshur
    english: father-in-law
    partOfSpeech: noun
    usageNote: Use it to talk about him, never to him. To his face, say what your spouse says, such as *baba* or *abba*, and use *apni*.
    culturalNote: The in-laws’ home is the *shoshurbaṛi*, where a visiting son-in-law can expect to be fed far more than he can eat.
    examples:
      - script: ইনি আমার শ্বশুর।
        english: This is my father-in-law.
      - script: আমার শ্বশুর শিক্ষক ছিলেন।
        english: My father-in-law was a teacher.
  - id: shashuri
    script: শাশুড়ি
    romanization: shashuṛi
    english: mother-in-law
    partOfSpeech: noun
    usageNote: It describes the relationship; you address her as *ma* or *amma*. Both parents-in-law together are *shoshur-shashuṛi*.
    culturalNote: On Jamai Shashthi, in May or June, Hindu mothers-in-law bless their sons-in-law and serve them a feast of fish and mangoes.
    examples:
      - script: আমার শাশুড়ি দারুণ রান্না করেন।
        english: My mother-in-law is a wonderful cook.
      - script: শাশুড়ির কাছে বাংলা শিখছি।
        english: I’m learning Bengali from my mother-in-law.
  - id: chithi
    script: চিঠি
    romanization: chiṭhi
    english: letter (mail)
    partOfSpeech: noun
    usageNote: It goes with *lekha*, *paṭhano* and *pawa*. For the th, curl your tongue back and add a puff of air.
    culturalNote: Traditional letters close with *iti*, “the end,” just above the writer’s name. A printed wedding invitation may be called a *chiṭhi* too.
    examples:
      - script: আপনার একটা চিঠি এসেছে।
        english: A letter has come for you. (polite)
      - script: আমি বাংলায় চিঠি লিখতে চাই।
        english: I want to write a letter in Bengali.
  - id: kompiutar
    script: কম্পিউটার
    romanization: kômpiuṭar
    english: computer
    partOfSpeech: noun
    usageNote: 'Working “on” one takes the *-e* ending: *kômpiuṭare*. Knowing how to use one is *chalate jana*, as with driving a car.'
    culturalNote: Small computer shops near colleges and government offices will type, print and fill in online forms for a fee.
    examples:
      - script: আমি সারাদিন কম্পিউটারে কাজ করি।
        english: I work on the computer all day.
      - script: কম্পিউটারটা চলছে না।
        english: The computer isn’t working.
