id: bargain
title: Bargain a little
goal: Ask for a lower price.
grammar: []
tip:
  title: Say it’s a lot, then ask for a little less.
  text: 'Begin with *dam ônek beshi*, follow it with *ekṭu kôman*, and then make your offer as a question: *pãchsho ṭakay hôbe?* The ending *-y* on *ṭaka* means “for” that sum. *kômano* and *dêkhano* both end in *-ano*, and such verbs make their polite request with *-an*: *kôman*, *dêkhan*.'
words:
  - id: komano
    script: কমানো
    romanization: kômano
    english: to reduce
    partOfSpeech: verb
    searchTerms: [lower]
    usageNote: 'It is built on *kôm*, “less,” and works for prices, volume and fan speed. A *na* after the request coaxes instead of refusing: *ekṭu kôman na*.'
    culturalNote: Haggling is expected at street stalls and in clothing markets, and it is done with a smile. A sign that says *êk dam*, “one price,” tells you not to try.
    examples:
      - script: দামটা একটু কমান।
        english: Lower the price a little. (polite)
      - script: পাখাটা একটু কমাবে?
        english: Could you turn the fan down a bit? (familiar)
  - id: dami
    script: দামি
    romanization: dami
    english: expensive
    partOfSpeech: adjective
    usageNote: It suggests that a thing is valuable as well as costly. To complain that it is overpriced, say *dam beshi*.
    culturalNote: Someone handed a gift often protests *êto dami jinish kêno?*, “why something so expensive?” That is a thank-you, not a refusal.
    examples:
      - id: bargain_expensive_sari
        script: শাড়িটা খুব দামি।
        english: The sari is very expensive.
      - script: এত দামি জিনিস কেন এনেছ?
        english: Why did you bring something so expensive? (familiar)
  - id: shosta
    script: সস্তা
    romanization: shôsta
    english: cheap
    partOfSpeech: adjective
    usageNote: '*shôstay* means “for a low price.” Like “cheap,” it can hint at poor quality, so *kôm dame* is more tactful in a shop.'
    culturalNote: The proverb *shôstar tin ôbostha*, “cheap goods go through three states,” warns that you get what you pay for.
    examples:
      - id: bargain_something_cheaper
        script: এটার চেয়ে@cheye সস্তা কিছু আছে?
        english: Do you have anything cheaper than this?
      - script: এখন আম খুব সস্তা।
        english: Mangoes are very cheap right now.
  - id: hajar
    script: হাজার
    romanization: hajar
    english: thousand
    partOfSpeech: number
    searchTerms: ['1000', ১০০০]
    usageNote: Say *êk hajar*, with the “one,” for exactly a thousand. Fifteen hundred is *deṛ hajar*.
    culturalNote: 'It is the number of exasperation: *hajar bar bolechhi*, “I’ve told you a thousand times.” In Dhaka the *j* often sounds like an English z.'
    examples:
      - id: bargain_two_thousand
        script: এটার দাম <দুই|দু> হাজার টাকা।
        english: This costs two thousand <taka|rupees>.
      - script: তোমাকে হাজার বার বলেছি!
        english: I’ve told you a thousand times! (familiar)
  - id: dekhano
    script: দেখানো
    romanization: dêkhano
    english: to show
    partOfSpeech: verb
    usageNote: 'This is “to make someone see,” so mind the vowel: *dêkhan* is “show me,” *dekhun* is “look.” The person shown takes *-ke*.'
    culturalNote: In a sari shop you sit while the seller unfolds one piece after another. Asking to see a dozen does not oblige you to buy.
    examples:
      - script: ওই ব্যাগটা একটু দেখাবেন?
        english: Could you show me that bag? (polite)
      - script: এসো, তোমাকে ছাদটা দেখাই।
        english: Come, let me show you the roof. (familiar)
  - id: chollish
    script: চল্লিশ
    romanization: chollish
    english: forty
    partOfSpeech: number
    searchTerms: ['40', ৪০]
    usageNote: Hold the double *l*. Take care with *chobbish*, “twenty-four,” which sounds much like it.
    culturalNote: Many Muslim families hold prayers and feed guests about forty days after a death, an observance called *chollisha*.
    examples:
      - id: bargain_forty_offer
        script: চল্লিশ টাকায় দেবেন?
        english: Will you let me have it for forty <taka|rupees>? (polite)
      - script: বাবা চল্লিশ বছর কাজ করেছেন।
        english: Dad worked for forty years.
exercises:
  - { type: multipleChoice, word: shosta, distractors: [dami, bhari, notun] }
  - { type: matching, words: [komano, dekhano, hajar, chollish, kena] }
  - type: listening
    sentence: bargain_forty_offer
    words: [chollish]
    distractors:
      - script: পঞ্চাশ টাকায় দেবেন?
        english: Will you let me have it for fifty <taka|rupees>? (polite)
      - script: চারশো টাকায় দেবেন?
        english: Will you let me have it for four hundred <taka|rupees>? (polite)
      - script: <ত্রিশ|তিরিশ> টাকায় দেবেন?
        english: Will you let me have it for thirty <taka|rupees>? (polite)
  - type: multipleChoice
    sentence: bargain_expensive_sari
    words: [dami]
    optionLanguage: bengali
    distractors:
      - script: শাড়িটা খুব সস্তা।
        english: The sari is very cheap.
      - script: শাড়িটা খুব ভারী।
        english: The sari is very heavy.
      - script: জামাটা খুব দামি।
        english: The shirt is very expensive.
  - type: listening
    sentence: bargain_two_thousand
    words: [hajar]
    distractors:
      - script: এটার দাম দুশো টাকা।
        english: This costs two hundred <taka|rupees>.
      - script: এটার দাম দশ হাজার টাকা।
        english: This costs ten thousand <taka|rupees>.
      - script: এটার দাম এক হাজার টাকা।
        english: This costs one thousand <taka|rupees>.
  - type: fillBlank
    sentence: bargain_something_cheaper
    words: [shosta]
    gap: চেয়ে@cheye
    distractors: [জন্য, পাশে, মতো]
  - type: sentenceBuilding
    sentence:
      script: ওই লাল শাড়িটা দেখান।
      english: Show me that red sari. (polite)
    words: [dekhano]
    placedTileCount: 1
    spareTiles: [দেখুন, নীল]
  - type: fillBlank
    sentence:
      script: আপনি দাম একটু কমাবেন?
      english: Will you lower the price a little? (polite)
    words: [komano]
    gap: কমাবেন
    distractors: [কমাব, কমাবে]
  - type: sentenceBuilding
    sentence:
      script: আমি এক হাজার টাকা দেব।
      english: I’ll pay one thousand <taka|rupees>.
    words: [hajar]
    placedTileCount: 2
    spareTiles: [দেবেন, একশো]
  - type: dialogue
    setting: At a bag stall in New Market
    turns:
      - speaker: shopkeeper
        script: এই ব্যাগটা দেখুন, খুব ভালো জিনিস। এক হাজার টাকা।
        english: Look at this bag, it’s very good quality. A thousand <taka|rupees>.
      - intent: Ask for a lower price
        word: komano
        script: অনেক বেশি! দামটা একটু কমান।
        english: That’s too much! Lower the price a little. (polite)
        distractors:
          - script: খুব সস্তা! আরও একটা দেখান।
            english: That’s very cheap! Show me one more. (polite)
      - speaker: shopkeeper
        script: আচ্ছা, আপনি কত দেবেন?
        english: All right, what will you pay?
      - intent: Offer eight hundred
        word: eksho
        script: আটশো টাকায় হবে?
        english: Will eight hundred <taka|rupees> do?
        distractors:
          - script: আট হাজার টাকায় হবে?
            english: Will eight thousand <taka|rupees> do?
          - script: চল্লিশ টাকায় হবে?
            english: Will forty <taka|rupees> do?
      - speaker: shopkeeper
        script: এত সুন্দর বাংলা বলছেন, নিন! কাউকে দামটা বলবেন না কিন্তু।
        english: You speak such lovely Bengali, so take it! Just don’t tell anyone the price.
