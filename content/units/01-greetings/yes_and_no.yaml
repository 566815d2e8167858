id: yes_and_no
title: Yes and no
goal: Ask and answer a yes-or-no question.
grammar: [yes_no_questions, inclusive]
tip:
  title: One small word makes a question.
  text: 'Slip *ki* in after the subject and let your voice rise: *apni ki rina?* is “are you Rina?” Nothing else moves. To add “too” in your answer, attach *-o* to the word it belongs with, so *ami* becomes *amio*, “me too.”'
words:
  - id: he
    script: হ্যাঁ
    romanization: hễ
    english: yes
    partOfSpeech: interjection
    usageNote: Say the vowel of “hat” through your nose. Repeated as *hễ, hễ*, it means “yes, of course.”
    culturalNote: Listeners murmur it all through a story or a phone call. It shows that they are following, which is not always the same as agreeing.
    examples:
      - script: হ্যাঁ, আমি স্যাম।
        english: Yes, I’m Sam.
      - script: হ্যাঁ, হ্যাঁ, সব ঠিক।
        english: Yes, yes, everything’s fine.
  - id: na
    script: না
    romanization: na
    english: no, not
    partOfSpeech: particle
    usageNote: 'At the start of a sentence it means “no.” After a verb it means “not,” as in *jani na*, “I don’t know,” but after a request it coaxes: *boshun na*, “do sit down.”'
    culturalNote: 'A single flat *na* can sound abrupt when you turn down an offer. People soften it by doubling it with a smile: *na, na*.'
    examples:
      - id: yes_and_no_no_im_mita
        script: না, আমি মিতা।
        english: No, I’m Mita.
      - script: আমি জানি না।
        english: I don’t know.
  - id: ki_question
    script: কি
    romanization: ki
    english: yes-or-no question marker
    partOfSpeech: particle
    usageNote: Keep it light and unstressed, usually right after the subject. It never opens a sentence the way “do” or “are” does in English.
    culturalNote: In relaxed talk people often skip it and let a rising voice ask the question. Keep it in while you are learning, and nobody will take your question for a statement.
    examples:
      - id: yes_and_no_are_you_rina
        script: আপনি কি রিনা?
        english: Are you Rina? (polite)
      - script: চা কি গরম?
        english: Is the tea hot?
  - id: ji
    script: জি
    romanization: ji
    english: yes (respectful)
    partOfSpeech: interjection
    synonyms: [he]
    usageNote: Use it in place of *hễ* to show respect, or say *ji na* for a polite “no.” With a rising voice, *ji?* means “pardon?”
    culturalNote: In Bangladesh and in Muslim homes, this is how you answer when an elder calls your name. Most Hindu families in Kolkata simply say *hễ*.
    examples:
      - script: জি, ভালো আছি।
        english: Yes, I’m fine.
      - script: জি না, ধন্যবাদ।
        english: No, thank you.
  - id: ar
    script: আর
    romanization: ar
    english: and, more
    partOfSpeech: conjunction
    usageNote: It joins words or whole sentences. Before an amount it means “more,” so *ar ekṭu* is “a little more.”
    culturalNote: This is the “and” of everyday speech. Signs, speeches and newspapers tend to prefer the more formal *o* or *ebong*.
    examples:
      - script: আমি ভালো আছি। আর আপনি?
        english: I’m fine. And you? (polite)
      - script: আর একটু চা?
        english: A little more tea?
  - id: khub
    script: খুব
    romanization: khub
    english: very
    partOfSpeech: adverb
    usageNote: 'Place it right before the word it strengthens: *khub bhalo*, “very good.” The *kh* is a k with a puff of air.'
    culturalNote: A plain *bhalo* can sound lukewarm as a compliment. When a host asks what you think of the food or the city, add *khub*.
    examples:
      - id: yes_and_no_im_very_well
        script: খুব ভালো আছি।
        english: I’m very well.
      - id: yes_and_no_the_tea_is_very_hot
        script: চা খুব গরম।
        english: The tea is very hot.
  - id: shob
    script: সব
    romanization: shôb
    english: all, everything
    partOfSpeech: pronoun
    forms:
      - { script: সবকিছু, romanization: shôbkichhu, english: everything }
    usageNote: It stands alone as “everything” or goes before a noun as “all.” For “everyone,” use *shôbai*.
    culturalNote: A quick *shôb bhalo?* asks about your health, home and work in one go. Neighbors call it out in passing, and the same two words will do as an answer.
    examples:
      - script: সব ভালো?
        english: Is everything good?
      - script: সব মিষ্টি আপনার!
        english: All the sweets are yours!
  - id: thik
    script: ঠিক
    romanization: ṭhik
    english: right, correct
    partOfSpeech: adjective
    usageNote: By itself it means “that’s right,” and *shôb ṭhik* is “everything’s fine.” Curl your tongue tip back for the *ṭh*, which is never the th of “think.”
    culturalNote: Friends deep in a discussion back each other up with *ṭhik, ṭhik*. A speaker who wants that support ends with *ṭhik na?*, “isn’t that right?”
    examples:
      - id: yes_and_no_is_everything_all_right
        script: সব ঠিক?
        english: Is everything all right?
      - script: আপনি মিতা, ঠিক তো?
        english: You’re Mita, right? (polite)
sentences:
  - id: yes_and_no_im_fine_too
    script: আমিও ভালো আছি।
    english: I’m fine too.
exercises:
  - { type: listening, word: he, distractors: [na, ar, khub] }
  - { type: matching, words: [na, ar, khub, shob, thik] }
  - { type: flashcard, word: ki_question }
  - { type: multipleChoice, word: ji, optionLanguage: bengali, distractors: [na, dhonnobad, nomoshkar] }
  - type: listening
    sentence: yes_and_no_im_very_well
    words: [khub]
    distractors:
      - yes_and_no_is_everything_all_right
      - yes_and_no_im_fine_too
      - say_hello_are_you_well
  - type: fillBlank
    sentence: yes_and_no_are_you_rina
    words: [ki_question]
    gap: কি
    distractors: [আর, খুব]
  - type: multipleChoice
    sentence: yes_and_no_no_im_mita
    words: [na]
    optionLanguage: bengali
    distractors:
      - script: হ্যাঁ, আমি মিতা।
        english: Yes, I’m Mita.
      - script: আপনি কি মিতা?
        english: Are you Mita? (polite)
      - say_hello_thank_you_mita
  - type: fillBlank
    sentence: yes_and_no_im_fine_too
    words: [ami]
    gap: আমিও
    distractors: [আপনিও, আপনি]
  - type: sentenceBuilding
    sentence:
      script: আমি খুব ভালো আছি।
      english: I’m very well.
    words: [khub, achhe]
    placedTileCount: 1
    spareTiles: [আছেন, কি]
  - type: dialogue
    setting: Rina’s brother comes to pick you up, an hour late
    turns:
      - speaker: tanvir
        script: আপনি কি স্যাম?
        english: Are you Sam?
      - intent: Confirm politely that you are
        word: ji
        script: জি, আমি স্যাম।
        english: Yes, I’m Sam.
        distractors:
          - script: না, আপনি স্যাম।
            english: No, you’re Sam. (polite)
      - speaker: tanvir
        script: আমি তানভীর। রাস্তায় খুব জ্যাম! সব ঠিক?
        english: I’m Tanvir. The traffic is terrible! Is everything all right?
      - intent: Reassure him and ask how he is
        word: thik
        script: হ্যাঁ, সব ঠিক। আপনি ভালো আছেন?
        english: Yes, everything’s fine. Are you well? (polite)
        distractors:
          - script: না, আমি স্যাম। আপনি কি তানভীর?
            english: No, I’m Sam. Are you Tanvir? (polite)
      - speaker: tanvir
        script: আমিও ভালো আছি। চলুন!
        english: I’m fine too. Let’s go!
