// The demo sites' posts, in Markdown.

export const pilot = `At ten past four in the morning, the pilot boat leaves the inner harbour with three people aboard and one flask of tea. Two of them will come back in it. The third, a grandmother named Ruth, will come back at the controls of forty thousand tons of somebody else's ship.

No captain can know every port, so every port keeps a few people who know only one. Ruth can draw our channel from memory. She knows where the sand moved in last winter's gales, and how the ebb sets across the second buoy, and which warehouse steals the wind just when you are counting on it. She has [opinions about the mud](/mud), too.

## Getting aboard

But first she has to get aboard. The ship does *not* stop. It slows to about eight knots and turns a little, to make a patch of calmer water along one side, and the crew lower a ladder made of rope and wooden slats. The design has hardly changed in two hundred years. The boat noses in until it is leaning on the hull. Ruth stands on the foredeck with her bag on her back and watches the swell.

> You go at the top of the wave. If you go at the bottom, the boat comes up after you.

She lets three waves pass. On the fourth she steps across, as calmly as someone boarding a bus, and the boat sheers away beneath her. Then there is only a small orange figure climbing a black steel wall in the beam of our searchlight.

## Alongside

Ten minutes later her voice comes over the radio, slightly out of breath, wishing the tugs good morning. By six the ship is tied up alongside the grain berth, so gently that a heron on the quay does not bother to leave. Ruth walks down the gangway, finds her bicycle, and goes home to make the porridge. Most of the town has slept through the whole thing, which is how she knows that it went well.`;

export const mud = `Visitors who arrive at low tide often feel that they have been cheated. They were promised the sea, and here instead is a mile of shining brown mud, with some boats lying on their sides in it. They take one photograph and go to look for lunch.

I would like to say a word for the mud. It is the busiest place in the county. Push a spade into it almost anywhere and you will turn up worms, shrimps and snails the size of rice grains, thousands to the square metre. Twice a day the river and the sea bring them breakfast, and twice a day the water draws back like a tablecloth and the birds come down to eat them in turn.

## Who eats where

Each bird has its own depth. The ringed plover, with a bill like a pencil stub, picks from the surface. The redshank goes down an inch or two. The curlew reaches the deep burrows that no one else can get at. So a dozen kinds of wader can feed side by side, like the tenants of a tall house, and hardly ever quarrel.

<figure><img src="/pictures/waders.png" width="1200" height="675" alt="Three wading birds, whose bills reach three depths of mud"><figcaption>Plover, redshank and curlew, each at its own table.</figcaption></figure>

| Bird | Bill | Dinner |
| --- | --- | --- |
| Ringed plover | 1.5 cm | Snails |
| Redshank | 4 cm | Shrimps |
| Curlew | 13 cm | Lugworms |

Some of them have flown here from the Arctic without a proper meal. They arrive thin and silent in the autumn, and this estuary is the reason that they will be able to fly back in the spring.

## A sea wall for nothing

The mud looks after **us**, too. A storm wave that would shake the harbour wall is tired out by crossing the flats, and by the time it has struggled through the salt marsh it can barely lift a feather. The engineers have worked out what it would cost to do the same job in concrete. The council asked them to check the figure, and then quietly dropped its plan for a marina.

So come at low water, by all means. Bring a sandwich and sit on the sea wall. If you keep still, you will hear a faint, continuous ticking, like rain on a distant roof. That is the sound of several million small lives, getting on with things.`;

export const onions = `Recipes tell a particular lie about onions. Cook them, they say, until soft and deeply golden, about ten minutes. I have been cooking onions for thirty years and I have never seen it happen.

At ten minutes an onion is merely warm and discouraged. It is mostly water, and until that water has gone, the pan cannot get hot enough to brown anything. You can turn up the flame, but then the edges burn while the middles are still raw, and the whole dish will taste of impatience.

## The method

So allow forty minutes, and choose a wide, heavy pan.

1. Slice more onions than seems sensible.
2. Add butter and a good pinch of salt, and put on the lid until they collapse.
3. Take it off and find something to listen to.
4. Stir whenever you reach the end of a paragraph.

## The last ten minutes

Towards the end they will begin to stick. This is what you have been waiting for. Add a spoonful of water, scrape up the brown film, and let it form again. Do that three or four times, and six large onions will have become a cupful of something dark, sweet and glossy. It freezes well, which means that next time it really can take ten minutes.`;

export const bread = `A good loaf is at its best for a day, and then it has most of a week to get through. Every country that bakes has had to think about this, and some of the world's kindest dishes are the result.

- In Tuscany they tear it up with tomatoes, oil and vinegar, and leave it to drink.
- In Spain they fry the crumbs with garlic.
- The French soak it in egg and milk and call it *lost bread*, though it has plainly just been found.
- The English butter it, scatter it with raisins and bake it under custard.

None of these works with fresh bread, which turns to paste. You need the firmness that comes with age, as the starch slowly sets. That happens fastest in the cold, which is why the refrigerator is the worst place for a loaf you mean to eat and quite a good place for one you mean to cook.

If you do nothing else, grate the last heel, fry the crumbs in olive oil until they are the colour of a violin, and keep them in a jar. A spoonful improves pasta, greens, soup and most bad days.`;

export const garden = `The beans came down on Saturday. I unwound them from their poles, saved a jam jar of seed, and cut the stems at the ground so that the roots could rot where they were. It always feels like taking down decorations.

My neighbour on plot twenty digs his whole patch every autumn, and leaves it as neat as corduroy. I used to do the same. Now I spread a few inches of compost, put cardboard over the worst of the weeds, and let the worms do the digging. They work nights and do not complain about their backs.

I have left the sunflowers standing, because the goldfinches have not finished with them. The garlic is in, pointed end up, and wants a good spell of cold before it will think of dividing into cloves. The leeks and the kale can look after themselves.

That leaves only the shed. I oiled the spade, drained the water butt, and found the glasses that I lost in May. Then I sat in the doorway with the last of the tea until it got too dark to see the seed catalogue.

There will not be much to report until spring, so I shall go quiet for a while, like everything else here.`;
