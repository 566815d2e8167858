id: address_your_elders
title: What to call people
goal: Address older relatives and strangers warmly.
grammar: [kinship_address]
tip:
  title: Everyone older is family.
  text: 'Calling an older person by name alone is rude, so use a family word, even for a stranger. Muslims mostly say *bhaiya* and *apa* to someone a little older, and Hindus say *dada* and *didi*. The title follows the name, as in *rina apa*, and outside the family the verb stays polite: *dada, kêmon achhen?*'
words:
  - id: bhaiya
    script: ভাইয়া
    romanization: bhaiya
    english: older brother (Muslim families)
    partOfSpeech: noun
    synonyms: [bhai]
    usageNote: Call your older brother this in place of his name. For other men it can follow the name, where it is often shortened to *bhai*.
    culturalNote: In Dhaka it reaches well beyond the family, to older students, young shop assistants and delivery riders. It is friendly and respectful at once.
    examples:
      - id: address_your_elders_how_are_you_older_brother
        script: ভাইয়া, কেমন আছেন?
        english: How are you, older brother? (polite)
      - script: আমার ভাইয়া সিলেটে থাকেন।
        english: My older brother lives in Sylhet.
  - id: apa
    script: আপা
    romanization: apa
    english: older sister (Muslim families)
    partOfSpeech: noun
    synonyms: [bon_sister]
    forms:
      - { script: আপু, romanization: apu, english: older sister (affectionate) }
    usageNote: 'Say it alone or after a name: *rina apa*. The softer *apu* is popular among younger people.'
    culturalNote: Across Bangladesh it is a respectful way to address a woman at work or in the street. Many schoolchildren call their teacher *apa* too.
    examples:
      - id: address_your_elders_please_sit_here_older_sister
        script: আপা, এখানে বসুন।
        english: Please sit here, older sister. (polite)
      - script: রিনা আপা কোথায়?
        english: Where is Rina Apa?
  - id: dada
    script: দাদা
    romanization: dada
    english: older brother (Hindu families)
    partOfSpeech: noun
    synonyms: [bhaiya, bhai]
    searchTerms: [grandfather]
    usageNote: After a name it shrinks to *-da*, so Amit becomes *omit-da*. Take care in Muslim families, where *dada* is your father’s father.
    culturalNote: In Kolkata it will get the attention of almost any man, from a taxi driver to the passenger in your way on the bus.
    examples:
      - id: address_your_elders_please_speak_a_little_more_slowly
        script: দাদা, একটু আস্তে বলুন।
        english: Please speak a little more slowly, older brother. (polite)
      - script: আমার দাদা কলকাতায় থাকে।
        english: My older brother lives in Kolkata.
  - id: didi
    script: দিদি
    romanization: didi
    english: older sister (Hindu families)
    partOfSpeech: noun
    synonyms: [apa, bon_sister]
    usageNote: 'It shortens to *-di* after a name: *mita-di*. With a sister of your own you would usually say *tumi*, and with a stranger *apni*.'
    culturalNote: Shopkeepers in West Bengal call women customers *didi* without knowing their age. In Bangladesh, people often choose it for a Hindu colleague or neighbor.
    examples:
      - id: address_your_elders_hello_older_sister_are_you_well
        script: নমস্কার দিদি, ভালো আছেন?
        english: Hello, older sister. Are you well? (polite)
      - script: তোমার দিদির নাম কী?
        english: What’s your older sister’s name? (familiar)
  - id: amma
    script: আম্মা
    romanization: amma
    english: mom (Muslim families)
    partOfSpeech: noun
    synonyms: [ma]
    searchTerms: [mother]
    usageNote: It serves both for calling your mother and for talking about her. Many children and young adults say *ammu* instead.
    culturalNote: In many Muslim families you call your mother-in-law *amma* too, with *apni*. If you are unsure, follow what your partner calls her.
    examples:
      - id: address_your_elders_mom_have_some_tea
        script: আম্মা, চা নিন।
        english: Mom, have some tea. (polite)
      - id: address_your_elders_how_is_your_mom
        script: তোমার আম্মা কেমন আছেন?
        english: How is your mom? (familiar)
  - id: abba
    script: আব্বা
    romanization: abba
    english: dad (Muslim families)
    partOfSpeech: noun
    synonyms: [baba]
    searchTerms: [father]
    usageNote: Hold the double b for a beat. Families that say *amma* usually say *abba*, and those that say *ammu* say *abbu*.
    culturalNote: Some people call their father *apni* all their lives, while others say *tumi*. It depends on the household, and plenty of Muslim families say *baba* as well.
    examples:
      - script: আব্বা <বাসায়|বাড়িতে@bari> আছেন।
        english: Dad is at home.
      - id: address_your_elders_my_dads_name_is_karim
        script: আমার আব্বার নাম করিম।
        english: My dad’s name is Karim.
exercises:
  - { type: matching, words: [bhaiya, apa, amma, abba] }
  - { type: listening, word: didi, distractors: [dada, amma, abba] }
  - { type: multipleChoice, word: dada, optionLanguage: bengali, distractors: [didi, abba, amma] }
  - type: listening
    sentence: address_your_elders_how_is_your_mom
    words: [amma]
    distractors:
      - script: তোমার আব্বা কেমন আছেন?
        english: How is your dad? (familiar)
      - script: তোমার আপা কোথায় থাকেন?
        english: Where does your older sister live? (familiar)
      - script: তোমার আম্মা কী করেন?
        english: What does your mom do? (familiar)
  - type: fillBlank
    sentence: address_your_elders_how_are_you_older_brother
    words: [bhaiya, achhe]
    gap: আছেন
    distractors: [আছ, আছি]
  - type: multipleChoice
    sentence: address_your_elders_please_sit_here_older_sister
    words: [apa]
    optionLanguage: bengali
    distractors:
      - script: ভাইয়া, এখানে বসুন।
        english: Please sit here, older brother. (polite)
      - script: আপা, এখানে আসুন।
        english: Please come here, older sister. (polite)
      - address_your_elders_mom_have_some_tea
  - type: fillBlank
    sentence: address_your_elders_my_dads_name_is_karim
    words: [abba]
    gap: আব্বার
    distractors: [আব্বা, আম্মার]
  - type: sentenceBuilding
    sentence:
      script: এটা আমার দিদির বাড়ি@bari।
      english: This is my older sister’s house.
    words: [didi]
    placedTileCount: 1
    spareTiles: [দাদার, দিদি]
  - type: sentenceBuilding
    sentence: address_your_elders_please_speak_a_little_more_slowly
    words: [dada, aste]
    placedTileCount: 2
    spareTiles: [বসুন, এখানে]
  - type: dialogue
    setting: Rina puts you on a video call with Mita and Amit
    turns:
      - speaker: mita
        script: নমস্কার, স্যাম!
        english: Hello, Sam!
      - intent: Greet Mita as an older sister
        word: didi
        sentence: address_your_elders_hello_older_sister_are_you_well
        distractors:
          - script: নমস্কার দাদা, ভালো আছেন?
            english: Hello, older brother. Are you well? (polite)
      - speaker: mita
        script: দিদি? বাহ! হ্যাঁ, খুব ভালো আছি।
        english: “Didi”? How nice! Yes, I’m very well.
      - intent: Ask where Amit is, calling him older brother
        word: dada
        script: দাদা কোথায়?
        english: Where is Dada?
        distractors:
          - script: বাবা কোথায়?
            english: Where is Dad?
          - script: দাদা কী করেন?
            english: What does Dada do? (polite)
      - speaker: amit
        script: এই তো আমি, রান্নাঘরে!
        english: Right here, in the kitchen!
