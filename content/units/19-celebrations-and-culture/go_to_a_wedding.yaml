id: go_to_a_wedding
title: Go to a wedding
goal: Congratulate a couple and their family.
grammar: []
tip:
  title: Telling someone they look wonderful.
  text: 'The person you admire takes *-ke*, and the verb stays *lagchhe* whoever it is: *tomake khub shundôr lagchhe*, “you look beautiful.” Congratulations use the same ending, with no verb at all: *apnader dujônke obhinôndôn*, “congratulations to you both.”'
words:
  - id: bor
    script: বর
    romanization: bôr
    english: groom
    partOfSpeech: noun
    synonyms: [shami]
    usageNote: Keep the open *ô* and a light *r*, so that it stays distinct from *bôṛo*, “big.” In casual talk a woman also calls her husband *amar bôr*.
    culturalNote: A Hindu groom wears a tall white pith crown, the *ṭopor*, and a Muslim groom often a turban. The bride’s young relatives may block the gate until he pays to be let in.
    examples:
      - script: বর এসে গেছে!
        english: The groom has arrived!
      - script: উনি বরের মামা।
        english: He is the groom’s uncle.
  - id: bou
    script: বউ
    romanization: bou
    english: bride, wife (informal)
    partOfSpeech: noun
    synonyms: [stri]
    forms:
      - { script: বউয়ের, romanization: bouyer, english: the bride’s }
    usageNote: A newlywed is *notun bou*, and at the ceremony the bride is also called *kone*. *amar bou* is fine among friends, but for an elder’s wife use *stri*.
    culturalNote: The groom’s family welcomes her with a reception called *boubhat*, “bride’s rice.” Red is the classic color for her wedding sari.
    examples:
      - id: go_to_a_wedding_bou_1
        script: বউকে খুব সুন্দর লাগছে।
        english: The bride looks very beautiful.
      - script: আমার বউ স্কুলে পড়ায়@porano।
        english: My wife teaches at a school.
  - id: obhinondon
    script: অভিনন্দন
    romanization: obhinôndôn
    english: congratulations
    partOfSpeech: interjection
    synonyms: [shubhecchha]
    usageNote: The person takes *-ke*, and the reason takes *jonno*. To congratulate someone is *obhinôndôn janano*.
    culturalNote: It is a little formal and always correct, in person or on a card. Friends often use the English word, then ask when they will get their sweets.
    examples:
      - script: আপনাদের দুজনকে অভিনন্দন!
        english: Congratulations to you (polite) both!
      - script: নতুন চাকরির জন্য অভিনন্দন।
        english: Congratulations on the new job.
  - id: shaja
    script: সাজা
    romanization: shaja
    english: to dress up
    partOfSpeech: verb
    usageNote: It takes in clothes, jewelry and makeup together. Dressing someone else or decorating a room is *shajano*.
    culturalNote: It is hard to be overdressed at a wedding. For the *gaye holud*, when the bride and groom are daubed with turmeric, guests often wear yellow.
    examples:
      - id: go_to_a_wedding_shaja_1
        script: আজ তো খুব সেজেছ!
        english: You’re (familiar) all dressed up today!
      - script: আমার সাজতে এক ঘণ্টা লাগবে।
        english: I’ll need an hour to get dressed up.
  - id: nacha
    script: নাচা
    romanization: nacha
    english: to dance
    partOfSpeech: verb
    usageNote: The noun is *nach*, often paired as *nach-gan* for festivities in general.
    culturalNote: 'Cousins may rehearse for weeks for the parties before a wedding. A poor worker’s excuses earn the proverb *nachte na janle uṭhon bãka*: if you can’t dance, the courtyard is crooked.'
    examples:
      - id: go_to_a_wedding_nacha_1
        script: আমি নাচতে পারি না।
        english: I can’t dance.
      - id: go_to_a_wedding_nacha_2
        script: বিয়েতে সবাই খুব নেচেছিল।
        english: Everyone danced a lot at the wedding.
  - id: otithi
    script: অতিথি
    romanization: otithi
    english: guest
    partOfSpeech: noun
    usageNote: It takes polite verbs and is counted with *-jôn*. At home, many Muslim families say *mehman* instead.
    culturalNote: Several hundred guests is an ordinary wedding, and they eat in successive sittings. The hosts walk between the tables to see that everyone has enough.
    examples:
      - script: <কয়জন|কজন> অতিথি আসবেন?
        english: How many guests are coming?
      - script: আপনি আমাদের অতিথি, বসুন।
        english: You’re (polite) our guest, please sit down.
exercises:
  - { type: multipleChoice, word: bor, distractors: [bou, raja, attiyo] }
  - { type: flashcard, word: obhinondon }
  - { type: matching, words: [bou, shaja, nacha, otithi, bor] }
  - { type: listening, word: otithi, distractors: [attiyo, oitijjho, onushthan] }
  - type: fillBlank
    sentence: go_to_a_wedding_bou_1
    words: [bou]
    gap: বউকে
    distractors: [বউয়ের, বউরা]
  - type: listening
    sentence: go_to_a_wedding_nacha_2
    words: [nacha]
    distractors:
      - script: বিয়েতে সবাই খুব সেজেছিল।
        english: Everyone really dressed up for the wedding.
      - script: বিয়েতে সবাই খুব খেয়েছিল।
        english: Everyone ate a lot at the wedding.
      - script: বিয়েতে কেউ নাচেনি।
        english: Nobody danced at the wedding.
  - type: multipleChoice
    sentence: go_to_a_wedding_shaja_1
    words: [shaja]
    optionLanguage: bengali
    distractors:
      - script: আজ তো খুব নেচেছ!
        english: You’ve (familiar) danced a lot today!
      - script: আজ তো একদম সাজোনি!
        english: You (familiar) haven’t dressed up at all today!
      - script: আজ তো খুব হাসছ!
        english: You’re (familiar) laughing a lot today!
  - type: fillBlank
    sentence:
      script: আজ দশজন অতিথি আসবেন।
      english: Ten guests are coming today.
    words: [otithi]
    gap: দশজন
    distractors: [দশটায়, তিনজন]
  - type: sentenceBuilding
    sentence: go_to_a_wedding_nacha_1
    words: [nacha]
    placedTileCount: 1
    spareTiles: [পারেন, নাচি]
  - type: dialogue
    setting: Your neighbor welcomes you to his daughter’s wedding
    turns:
      - speaker: neighbor
        script: আসুন, আসুন! ওই দেখুন, আমার মেয়ে বউ সেজেছে।
        english: Come in, come in! Look, there’s my daughter, dressed as a bride.
      - intent: Congratulate the family and say the bride looks beautiful
        word: obhinondon
        script: আপনাদের অভিনন্দন! বউকে খুব সুন্দর লাগছে।
        english: Congratulations to you all (polite)! The bride looks very beautiful.
        distractors:
          - script: আপনাদের অভিনন্দন! বউকে খুব ক্লান্ত লাগছে।
            english: Congratulations to you all (polite)! The bride looks very tired.
      - speaker: neighbor
        script: ধন্যবাদ! তিন ঘণ্টা ধরে@dhore সেজেছে। অতিথিরাও সবাই এসে গেছেন।
        english: Thank you! She spent three hours getting ready. All the guests have arrived too.
      - intent: Ask whether the groom hasn’t come yet
        word: bor
        script: বর কি এখনো আসেননি?
        english: Hasn’t the groom come yet?
        distractors:
          - script: বর কি এখনো খাননি?
            english: Hasn’t the groom eaten yet?
          - script: বর কি এখন নাচবেন?
            english: Is the groom going to dance now?
      - speaker: neighbor
        script: না, বর এখনো জ্যামে! আপনি বরং আগে খেয়ে নিন।
        english: No, the groom is still stuck in traffic! You’d better go ahead and eat.
