id: name_the_colors
title: Name the colors
goal: Ask and say what color something is.
grammar: [adjective_order]
tip:
  title: Word order makes the “is.”
  text: 'An adjective goes before its noun and never changes for gender or number: *lal bêg*, “a red bag.” Put it after the noun and you have a whole sentence: *bêgṭa lal*, “the bag is red.” Add *-ṭa* to the color itself for “the red one”: *lalṭa*.'
words:
  - id: rong
    script: রং
    romanization: rông
    english: color
    partOfSpeech: noun
    searchTerms: [colour]
    forms:
      - { script: রঙের, romanization: rônger, english: of the color }
      - { script: রঙে, romanization: rônge, english: in the color }
    usageNote: 'Ask *ki rông?* for “what color?” Between a color and a noun it becomes *rônger*: *nil rônger bêg*, “a blue bag.”'
    culturalNote: At Dol, the Hindu spring festival known elsewhere as Holi, people “play color,” *rông khêla*, smearing each other with bright powder.
    examples:
      - id: name_the_colors_what_color
        script: আপনার ব্যাগের রং কী?
        english: What color is your bag? (polite)
      - script: অন্য রং আছে?
        english: Do you have another color?
  - id: lal
    script: লাল
    romanization: lal
    english: red
    partOfSpeech: adjective
    usageNote: It stretches to reddish browns, so unpolished rice and whole-wheat flour are both called *lal*.
    culturalNote: Tea without milk is *lal cha*, “red tea.” Red is also the traditional color of a bride’s sari, in Muslim and Hindu weddings alike.
    examples:
      - script: এক কাপ লাল চা দিন@dewa।
        english: A cup of tea without milk, please.
      - id: name_the_colors_red_book
        script: লাল বইটা আমার।
        english: The red book is mine.
  - id: nil
    script: নীল
    romanization: nil
    english: blue
    partOfSpeech: adjective
    usageNote: It covers every blue from sky to navy. For a pale one, say *halka nil*.
    culturalNote: The word also means indigo, the dye crop that British planters forced on Bengal’s farmers until they revolted in 1859.
    examples:
      - script: নীল কাপটা নিন।
        english: Please take the blue cup.
      - script: আজ আকাশ খুব নীল।
        english: The sky is very blue today.
  - id: shobuj
    script: সবুজ
    romanization: shobuj
    english: green
    partOfSpeech: adjective
    usageNote: Use it for the color only. A “green” mango or chili, meaning an unripe one, is *kãcha*.
    culturalNote: Bangladesh’s flag is a red disk on green, and *lal-shobuj* is a fond nickname for the flag and the national teams.
    examples:
      - script: ওই সবুজ বাড়িটা আমাদের।
        english: That green house is ours.
      - script: এখানে কত সবুজ!
        english: There’s so much green here!
  - id: shada
    script: সাদা
    romanization: shada
    english: white
    partOfSpeech: adjective
    usageNote: 'With food it means “plain”: *shada bhat* is steamed rice, as opposed to pilaf.'
    culturalNote: A white sari with a red border is festive wear for Durga Puja and Bengali New Year, while all white is linked with mourning.
    examples:
      - script: আমি সাদা ভাত খাব।
        english: I’ll have plain rice.
      - script: ওদের বাড়ির রং সাদা।
        english: Their house is white.
  - id: kalo
    script: কালো
    romanization: kalo
    english: black
    partOfSpeech: adjective
    usageNote: 'Keep the final vowel, or you will say *kal*, “tomorrow.” “Black and white” runs the other way: *shada-kalo*.'
    culturalNote: Many families put a black dot on a baby’s forehead to ward off the evil eye.
    examples:
      - id: name_the_colors_black_bag
        script: আমার ব্যাগটা কালো।
        english: My bag is black.
      - script: কালোটা কত?
        english: How much is the black one?
exercises:
  - { type: flashcard, word: rong }
  - { type: multipleChoice, word: lal, distractors: [nil, kalo, shada] }
  - { type: listening, word: shobuj, distractors: [shada, nil, lal] }
  - { type: matching, words: [lal, nil, shobuj, shada, kalo] }
  - { type: multipleChoice, word: shada, optionLanguage: bengali, distractors: [kalo, shobuj, gorom] }
  - type: listening
    sentence: name_the_colors_black_bag
    words: [kalo]
    distractors:
      - script: আমার ব্যাগটা লাল।
        english: My bag is red.
      - script: আমার বইটা কালো।
        english: My book is black.
      - script: আমার ব্যাগটা ভালো।
        english: My bag is good.
  - type: multipleChoice
    sentence: name_the_colors_red_book
    words: [lal]
    distractors:
      - script: আমার বইটা নীল।
        english: My book is blue.
      - script: লাল বইটা কার?
        english: Whose is the red book?
      - script: লাল ব্যাগটা আমার।
        english: The red bag is mine.
  - type: fillBlank
    sentence: name_the_colors_what_color
    words: [rong]
    gap: ব্যাগের
    distractors: [ব্যাগে, ব্যাগকে]
  - type: sentenceBuilding
    sentence:
      script: আমার একটা নীল ব্যাগ লাগবে।
      english: I need a blue bag.
    words: [nil]
    placedTileCount: 2
    spareTiles: [সবুজ, আমি]
  - type: dialogue
    setting: Choosing a bag at a market stall
    turns:
      - speaker: shopkeeper
        script: আসুন, আসুন! কোন রঙের ব্যাগ লাগবে?
        english: Come in, come in! What color bag do you need?
      - intent: Ask whether he has a black bag
        word: kalo
        sentence:
          script: কালো ব্যাগ আছে?
          english: Do you have a black bag?
        distractors:
          - script: সাদা ব্যাগ আছে?
            english: Do you have a white bag?
          - script: কালো ব্যাগটা কার?
            english: Whose is the black bag?
      - speaker: shopkeeper
        script: কালো নেই। নীল আছে, সবুজ আছে। এই নীলটা তো প্রায় কালো!
        english: No black. I have blue and I have green. This blue one is almost black!
      - intent: Ask for the green one instead
        word: shobuj
        sentence:
          script: না, সবুজ ব্যাগটা দিন@dewa।
          english: No, give me the green bag, please.
        distractors:
          - script: আচ্ছা, নীল ব্যাগটা দিন@dewa।
            english: All right, give me the blue bag, please.
      - speaker: shopkeeper
        script: এই নিন। এটাই সবচেয়ে ভালো রং!
        english: Here you are. That’s the best color of all!
