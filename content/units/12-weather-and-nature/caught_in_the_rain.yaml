id: caught_in_the_rain
title: Caught in the rain
goal: Say it is raining and borrow an umbrella.
grammar: []
tip:
  title: Rain “happens.”
  text: '*brishṭi hocchhe* is “it’s raining,” *brishṭi hôbe* is “it will rain,” and *brishṭi hoyechhe* is “it has rained.” To turn any of them into a guess, put *mone hocchhe*, “it seems,” in front: *mone hocchhe brishṭi hôbe*.'
words:
  - id: brishti
    script: বৃষ্টি
    romanization: brishṭi
    english: rain
    partOfSpeech: noun
    usageNote: Rain can happen, *hocchhe*, or fall, *poṛchhe*. When it lets up, say *brishṭi themechhe*.
    culturalNote: A wet day makes people crave *khichuṛi*, rice cooked with lentils, with fried eggplant or hilsa on the side.
    examples:
      - script: সকাল থেকে@theke বৃষ্টি হচ্ছে।
        english: It’s been raining since morning.
      - script: বৃষ্টি থেমে গেছে।
        english: The rain has stopped.
  - id: chhata
    script: ছাতা
    romanization: chhata
    english: umbrella
    partOfSpeech: noun
    usageNote: You open it with *khola* and take it along with *niye jawa*. Say the t softly, with your tongue against your teeth.
    culturalNote: An umbrella is for sun as much as rain, and broken ones are mended by repairers who work on the sidewalk.
    examples:
      - script: ছাতা নিয়ে যাও।
        english: Take an umbrella with you.
      - script: আমার ছাতাটা বাসে রেখে এসেছি।
        english: I left my umbrella on the bus.
  - id: bheja
    script: ভেজা
    romanization: bheja
    english: to get wet
    partOfSpeech: verb
    searchTerms: [wet]
    usageNote: The e becomes i in *bhije gechhi*, “I’m soaked.” Before a noun, *bheja* means “wet.”
    culturalNote: Getting wet on purpose, *brishṭite bheja*, is one of the joys of the first rains. Children run up to the roof while parents warn of colds.
    examples:
      - script: আমি একদম ভিজে গেছি।
        english: I’m completely soaked.
      - script: ভেজা কাপড় বদলে নাও।
        english: Change out of your wet clothes.
  - id: jhor
    script: ঝড়
    romanization: jhôṛ
    english: storm
    partOfSpeech: noun
    usageNote: 'It means a windstorm, which “rises” or “comes”: *jhôṛ uṭhechhe*. With rain it becomes *jhôṛ brishṭi*.'
    culturalNote: April and May bring the *kalboishakhi*, a sudden late-day storm from the northwest. Village children run out to gather the green mangoes it knocks down.
    examples:
      - script: ঝড় আসছে, <জানালা|জানলা> বন্ধ করো।
        english: A storm is coming, close the windows.
      - script: ঝড়ে অনেক আম পড়েছে।
        english: The storm brought down a lot of mangoes.
  - id: hothat
    script: হঠাৎ
    romanization: hôṭhat
    english: suddenly
    partOfSpeech: adverb
    usageNote: It usually opens the sentence or follows the subject. You will also hear *hôṭhat kore*, with the same meaning.
    culturalNote: Relatives and neighbors do drop by unannounced. *tumi hôṭhat?*, “you, all of a sudden?”, greets them with surprise and no reproach.
    examples:
      - script: হঠাৎ বৃষ্টি শুরু হলো।
        english: It suddenly started raining.
      - script: তুমি হঠাৎ এখানে?
        english: What brings you here all of a sudden?
  - id: mone_howa
    script: মনে হওয়া
    romanization: mone hôwa
    english: to seem
    partOfSpeech: verb
    usageNote: '*mone hocchhe* is how things look right now, and *amar mone hôy* is “I think.” The person stays in the possessive.'
    culturalNote: Literally it is “to happen in the mind.” Adding *mone hôy* is a gentle way to disagree with an elder or to avoid a flat no.
    examples:
      - script: মনে হচ্ছে ঝড় আসবে।
        english: It looks like a storm is coming.
      - script: আমার মনে হয় দোকানটা বন্ধ।
        english: I think the shop is closed.
exercises:
  - { type: listening, word: brishti, distractors: [batash, megh, jhor] }
  - { type: multipleChoice, word: chhata, optionLanguage: bengali, distractors: [chabi, jama, choshma] }
  - { type: flashcard, word: mone_howa }
  - { type: matching, words: [jhor, hothat, bheja, brishti, rod] }
  - type: multipleChoice
    sentence:
      script: রাতে হঠাৎ ঝড় এল।
      english: A storm came suddenly in the night.
    words: [hothat, jhor]
    distractors:
      - script: রাতে আবার ঝড় আসবে।
        english: A storm will come again in the night.
      - script: রাতে হঠাৎ জ্বর এল।
        english: A fever came on suddenly in the night.
      - script: রাতে ঝড় থেমে গেল।
        english: The storm stopped in the night.
  - type: fillBlank
    sentence:
      script: বাইরে এখন বৃষ্টি হচ্ছে।
      english: It’s raining outside now.
    words: [brishti]
    gap: হচ্ছে
    distractors: [হবে, হচ্ছি, হয়নি]
  - type: listening
    sentence:
      script: মনে হচ্ছে আজ বৃষ্টি হবে না।
      english: It looks like it won’t rain today.
    words: [mone_howa]
    distractors:
      - script: মনে হচ্ছে আজ বৃষ্টি থামবে না।
        english: It looks like the rain won’t stop today.
      - script: মনে হচ্ছে আজ রোদ উঠবে।
        english: It looks like the sun will come out today.
      - script: মনে হচ্ছে রাতে ঝড় হবে।
        english: It looks like there will be a storm tonight.
  - type: sentenceBuilding
    sentence:
      script: আমার ব্যাগটা ভিজে গেছে।
      english: My bag has gotten wet.
    words: [bheja]
    placedTileCount: 1
    spareTiles: [গেছি, ভিজতে]
  - type: fillBlank
    sentence:
      script: আমি আজ ছাতা আনিনি।
      english: I didn’t bring an umbrella today.
    words: [chhata]
    gap: আনিনি
    distractors: [আনেননি, এনেছি, আনব]
  - type: dialogue
    setting: At Anjali’s door, as you are about to leave
    turns:
      - speaker: anjali
        script: এখন যাবে? বাইরে তো হঠাৎ বৃষ্টি শুরু হয়েছে!
        english: You’re leaving now? It’s suddenly started raining out there!
      - intent: Ask to borrow an umbrella
        word: chhata
        script: একটা ছাতা দিতে পারবেন?
        english: Could you lend me an umbrella? (polite)
        distractors:
          - script: একটা জামা দিতে পারবেন?
            english: Could you lend me a shirt? (polite)
          - script: আপনার কি ছাতা লাগবে?
            english: Do you need an umbrella? (polite)
      - speaker: anjali
        script: দিচ্ছি, কিন্তু মনে হচ্ছে ঝড়ও আসবে। ছাতায় কাজ হবে না।
        english: I will, but it looks like a storm is coming too. An umbrella won’t help.
      - intent: Say that you will stay, since you don’t want to get wet
        word: bheja
        script: তাহলে একটু বসি, ভিজতে চাই না।
        english: Then I’ll stay a while. I don’t want to get wet.
        distractors:
          - script: তাহলে এখনই যাই, বসতে চাই না।
            english: Then I’ll go right now. I don’t want to stay.
          - script: তাহলে ছাদে যাই, ভিজতে চাই।
            english: Then I’ll go up to the roof. I want to get wet.
      - speaker: anjali
        script: সেটাই ভালো। আমি চা করছি।
        english: That would be best. I’ll make tea.
