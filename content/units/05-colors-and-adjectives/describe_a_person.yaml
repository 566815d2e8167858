id: describe_a_person
title: Describe someone
goal: Pick someone out in a photo.
grammar: []
tip:
  title: “Like” comes after the person.
  text: 'Put the person in the possessive and follow with *môto*: *mayer môto*, “like Mom.” Add *dekhte*, “to look at,” for a resemblance: *o dekhte babar môto*, “he looks like his father.” Features need no verb: *or chul lômba*, “her hair is long.”'
words:
  - id: chhobi
    script: ছবি
    romanization: chhobi
    english: picture, photo
    partOfSpeech: noun
    usageNote: Photos, paintings and movies are all *chhobi*. Someone in a photo is *chhobite*.
    culturalNote: Keep a few family photos on your phone. New friends will want to see them and hear who everyone is.
    examples:
      - id: describe_a_person_family_photo
        script: এটা আমার পরিবারের ছবি।
        english: This is a photo of my family.
      - script: ছবিতে উনি কে?
        english: Who is that in the photo?
  - id: lomba
    script: লম্বা
    romanization: lômba
    english: tall, long
    partOfSpeech: adjective
    usageNote: It means tall for people and long for hair, lines and vacations. A tall building is *ũchu* instead.
    culturalNote: Remarks on height are made openly and meant kindly, so a tall visitor will hear *kôto lômba!* a good deal.
    examples:
      - id: describe_a_person_tall_brother
        script: আমার ভাই খুব লম্বা।
        english: My brother is very tall.
      - script: জামাটা একটু বেশি লম্বা।
        english: The shirt is a bit too long.
  - id: chul
    script: চুল
    romanization: chul
    english: hair
    partOfSpeech: noun
    usageNote: It is only the hair on your head, and needs no plural. Gray hair is *shada*, white, or *paka*, ripe.
    culturalNote: Coconut oil is the traditional hair care, often rubbed in by a mother or grandmother over a long chat.
    examples:
      - id: describe_a_person_long_hair
        script: মিতার চুল লম্বা।
        english: Mita’s hair is long.
      - script: বাবার সব চুল সাদা।
        english: Dad’s hair is all gray.
  - id: choshma
    script: চশমা
    romanization: chôshma
    english: glasses
    partOfSpeech: noun
    searchTerms: [spectacles]
    usageNote: 'A pair is singular: *êkṭa chôshma*. To say that someone has glasses on, say *chokhe chôshma*, “glasses on the eyes.”'
    culturalNote: The word came from Persian, which was Bengal’s language of administration for centuries and left it many everyday words.
    examples:
      - script: আমার চশমাটা কোথায়?
        english: Where are my glasses?
      - script: মায়ের নতুন চশমা লাগবে।
        english: Mom needs new glasses.
  - id: moto
    script: মতো
    romanization: môto
    english: like, similar to
    partOfSpeech: postposition
    usageNote: 'The word before it takes the possessive: *tomar môto*, “like you.” After an amount it means “about.”'
    culturalNote: '*tumi amar meyer môto* or *chheler môto*, “you are like a daughter” or “a son to me,” is how an elder says you belong in the family.'
    examples:
      - id: describe_a_person_like_mother
        script: রিনা দেখতে মায়ের মতো।
        english: Rina looks like her mother.
      - script: আমি আপনার মতো বাংলা বলতে চাই।
        english: I want to speak Bengali like you. (polite)
  - id: manush
    script: মানুষ
    romanization: manush
    english: human being, people
    partOfSpeech: noun
    synonyms: [lok]
    usageNote: It is warmer than *lok*, and the usual choice when you speak of character. The same form serves for one person or many.
    culturalNote: To bring up a child is *manush kôra*, literally to make a human being of them.
    examples:
      - script: উনি খুব ভালো মানুষ।
        english: He is a very good person.
      - id: describe_a_person_people_in_dhaka
        script: ঢাকায় অনেক মানুষ থাকে।
        english: A lot of people live in Dhaka.
exercises:
  - { type: listening, word: chhobi, distractors: [choshma, chul, boi] }
  - { type: multipleChoice, word: choshma, optionLanguage: bengali, distractors: [chhobi, jama, chul] }
  - { type: flashcard, word: moto }
  - { type: matching, words: [lomba, chul, manush, chhobi] }
  - type: listening
    sentence: describe_a_person_long_hair
    words: [chul, lomba]
    distractors:
      - script: মিতার চুল কালো।
        english: Mita’s hair is black.
      - script: মিতার ভাই লম্বা।
        english: Mita’s brother is tall.
      - script: মিতার শাড়ি লাল।
        english: Mita’s sari is red.
  - type: fillBlank
    sentence: describe_a_person_like_mother
    words: [moto]
    gap: মায়ের
    distractors: [মা, মাকে]
  - type: sentenceBuilding
    sentence: describe_a_person_people_in_dhaka
    words: [manush]
    placedTileCount: 1
    spareTiles: [থাকি, মতো]
  - type: fillBlank
    sentence:
      script: এই ছবিতে আমি নেই।
      english: I’m not in this photo.
    words: [chhobi]
    gap: ছবিতে
    distractors: [ছবির, ছবিগুলো]
  - type: sentenceBuilding
    sentence: describe_a_person_family_photo
    words: [chhobi]
    placedTileCount: 1
    spareTiles: [আমি, চশমা]
  - type: dialogue
    setting: Looking through an old album with Rina
    turns:
      - speaker: rina
        script: দেখো@dêkho, আমাদের পরিবারের পুরোনো ছবি।
        english: Look, an old photo of our family.
      - intent: Ask who the tall boy is
        word: lomba
        sentence:
          script: এই লম্বা ছেলেটা কে?
          english: Who is this tall boy?
        distractors:
          - script: এই ছোট মেয়েটা কে?
            english: Who is this little girl?
      - speaker: rina
        script: চোখে চশমা, মাথায় অনেক চুল? আমার বাবা!
        english: With the glasses and all that hair? That’s my father!
      - intent: Say he looks just like Tanvir
        word: moto
        sentence:
          script: দেখতে ঠিক তানভীরের মতো!
          english: He looks just like Tanvir!
        distractors:
          - script: দেখতে ঠিক তোমার মতো!
            english: He looks just like you! (familiar)
          - script: তানভীর তো ছবিতে নেই!
            english: But Tanvir isn’t in the photo!
      - speaker: rina
        script: হ্যাঁ! চশমা এখনো আছে, শুধু চুল নেই।
        english: Yes! He still has the glasses, just not the hair.
