id: at_the_pharmacy
title: At the pharmacy
goal: Buy medicine and understand how to take it.
grammar: [future_request, verbal_noun]
tip:
  title: Instructions for later use the future.
  text: '*khan* means “take it now,” while *khaben* tells you what to do once you get home; with *tumi* that form is *kheyo*. To say before or after an action, add *-r* to the verb’s dictionary form: *khawar age*, “before eating,” and *khawar pôre*, “after eating.”'
words:
  - id: oshudh
    script: ওষুধ
    romanization: oshudh
    english: medicine
    partOfSpeech: noun
    usageNote: 'You “eat” medicine, syrups included: *oshudh khawa*. Don’t translate “take” with *newa*, which suggests picking it up or buying it.'
    culturalNote: Tablets are commonly sold by the strip instead of the box, so you can buy just enough for the days prescribed.
    examples:
      - script: ওষুধ খেয়েছেন?
        english: Have you taken your medicine?
      - script: কাশির কোনো ওষুধ আছে?
        english: Do you have anything for a cough?
  - id: farmesi
    script: ফার্মেসি
    romanization: farmesi
    english: pharmacy
    partOfSpeech: noun
    searchTerms: [chemist, drugstore]
    usageNote: “At the pharmacy” is *farmesite*. You can just as well ask for an *oshudher dokan*, a medicine shop, which is more usual in Kolkata.
    culturalNote: Most are open counters facing the street, where you ask instead of browsing. Those near big hospitals often stay open all night.
    examples:
      - script: কাছে কোনো ফার্মেসি আছে?
        english: Is there a pharmacy nearby?
      - script: ফার্মেসি থেকে@theke ওষুধটা নিয়ে এসো।
        english: Go and get the medicine from the pharmacy.
  - id: khali
    script: খালি
    romanization: khali
    english: empty
    partOfSpeech: adjective
    usageNote: Learn *khali peṭe*, “on an empty stomach,” and *khali paye*, “barefoot.” Before a verb it can also mean “only.”
    culturalNote: Guests don’t like to arrive *khali hate*, empty-handed. Fruit is the usual thing to bring to someone who is sick.
    examples:
      - script: খালি পেটে চা খাবেন না।
        english: Don’t drink tea on an empty stomach.
      - script: এই ঘরটা খালি আছে।
        english: This room is vacant.
  - id: bela
    script: বেলা
    romanization: bêla
    english: time of day, mealtime
    partOfSpeech: noun
    synonyms: [shomoy]
    usageNote: 'With a number it counts meals or doses: *tin bêla* is morning, midday and night. Alone, *bêla hoyechhe* means that the day is well along.'
    culturalNote: Prescriptions in Bangladesh often show each *bêla* as a digit, so 1+0+1 means one in the morning, none at midday and one at night.
    examples:
      - script: ওষুধটা তিন বেলা খাবেন।
        english: Take the medicine three times a day.
      - script: ওঠো, অনেক বেলা হয়েছে!
        english: Get up, it’s late in the morning!
  - id: chamoch
    script: চামচ
    romanization: chamoch
    english: spoon
    partOfSpeech: noun
    usageNote: 'As a measure it follows the number directly: *dui chamoch*, “two spoonfuls.” Say *duṭo chamoch* and you get two spoons.'
    culturalNote: Rice is eaten with the fingers at home, and spoons are mostly for serving and desserts. Nobody minds if a guest asks for one.
    examples:
      - script: একটা চামচ দেবেন?
        english: Could you give me a spoon?
      - script: চায়ে এক চামচ চিনি@chini দিন@dewa।
        english: Put one spoonful of sugar in the tea.
  - id: kibhabe
    script: কীভাবে
    romanization: kibhabe
    english: how, in what way
    partOfSpeech: adverb
    synonyms: [kemon]
    usageNote: 'It asks about method and usually sits just before the verb: *kibhabe jabo?*, “how do I get there?” To ask how someone is, you still need *kêmon*.'
    culturalNote: In relaxed talk, especially in Kolkata, *ki kore* does the same job. Asking how a dish is made is a sure way to please the cook.
    examples:
      - script: এটা কীভাবে খেতে হয়?
        english: How do you eat this?
      - script: পায়ে ব্যথা পেলেন কীভাবে?
        english: How did you hurt your foot?
exercises:
  - { type: flashcard, word: oshudh }
  - { type: listening, word: chamoch, distractors: [chokh, chabi, oshudh] }
  - { type: matching, words: [khali, bela, chamoch, kibhabe, daktar] }
  - type: multipleChoice
    sentence:
      script: তিন বেলা এক চামচ খাবেন।
      english: Take one spoonful three times a day. (polite)
    words: [bela, chamoch]
    distractors:
      - script: এক বেলা তিন চামচ খাবেন।
        english: Take three spoonfuls once a day. (polite)
      - script: তিন দিন@din এক কাপ খাবেন।
        english: Drink one cup for three days. (polite)
      - script: <দুই|দু> বেলা এক চামচ খাবেন।
        english: Take one spoonful twice a day. (polite)
  - type: listening
    sentence:
      script: সকালে খালি পেটে খাবেন।
      english: Take it in the morning on an empty stomach. (polite)
    words: [khali]
    distractors:
      - script: সকালে খাওয়ার পরে@pore খাবেন।
        english: Take it in the morning after eating. (polite)
      - script: রাতে খালি পেটে খাবেন।
        english: Take it at night on an empty stomach. (polite)
      - script: রাতে দুধ দিয়ে@diye খাবেন।
        english: Take it at night with milk. (polite)
  - type: fillBlank
    sentence:
      script: শোয়ার আগে ওষুধটা খাবেন।
      english: Take the medicine before going to bed. (polite)
    words: [oshudh]
    gap: শোয়ার
    distractors: [শুতে, শুয়ে]
  - type: fillBlank
    sentence:
      script: তুমি রাতে ওষুধটা খেয়ো।
      english: Take the medicine tonight. (familiar)
    words: [oshudh]
    gap: খেয়ো
    distractors: [খাবেন, খেয়েছ, খাব]
  - type: sentenceBuilding
    sentence:
      script: এখানে কোনো বড় ফার্মেসি নেই।
      english: There’s no big pharmacy here.
    words: [farmesi]
    placedTileCount: 2
    spareTiles: [আছে, ওষুধ]
  - type: sentenceBuilding
    sentence:
      script: খালি পেটে ওষুধ খাবেন না।
      english: Don’t take medicine on an empty stomach. (polite)
    words: [khali]
    placedTileCount: 2
    spareTiles: [হাতে, খাব]
  - type: dialogue
    setting: At a pharmacy counter with your prescription
    turns:
      - speaker: shopkeeper
        script: এই নিন আপনার কাশির ওষুধ।
        english: Here’s your cough medicine.
      - intent: Ask how to take it
        word: kibhabe
        script: এটা কীভাবে খাব?
        english: How do I take this?
        distractors:
          - script: এটা কোথায় রাখব?
            english: Where do I keep this?
          - script: এটার দাম কত?
            english: How much is this?
      - speaker: shopkeeper
        script: <দুই|দু> বেলা, <দুই|দু> চামচ। খাওয়ার পরে@pore খাবেন।
        english: Twice a day, two spoonfuls. Take it after meals.
      - intent: Check that you shouldn’t take it on an empty stomach
        word: khali
        script: খালি পেটে খাব না, তাই তো?
        english: I don’t take it on an empty stomach, right?
        distractors:
          - script: খাওয়ার আগে খাব, তাই তো?
            english: I take it before eating, right?
          - script: রাতে আর খাব না, তাই তো?
            english: I don’t take it again at night, right?
      - speaker: shopkeeper
        script: ঠিক। খেতে মিষ্টি, কিন্তু বেশি খাবেন না!
        english: Right. It tastes sweet, but don’t take extra!
