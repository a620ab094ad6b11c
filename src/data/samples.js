// Paragraphs are one line each. A second blank line marks a heading.

export const sampleArticles = [
  {
    id: 'sample-lighthouses',
    title: 'Every Lighthouse Has a Name',
    text: `Stand on a headland on a clear night and you may see three or four lighthouses at once. At first they seem to be saying the same thing. Watch a little longer, and count under your breath, and they begin to come apart. One flashes twice and rests. Another gives a single slow sweep. A third shines steadily, then blinks, like someone trying to stay awake. Each of them is telling you its name.

Sailors call this pattern the light's character. It is printed on the chart in a few terse letters and numbers, which give the colour, the number of flashes, and the seconds before the whole thing repeats. With a watch and a little patience, a navigator who is thoroughly lost can work out exactly which piece of coast is out there in the dark.


A fire on a hill

It was not always so. For most of history a lighthouse was simply a fire in a high place, and one fire looks much like another. Fires are wasteful, too. They throw their light in every direction, at the clouds and the grass and the keeper's boots, and only a sliver of it ever travels out to sea.

Polished mirrors helped, but they swallowed about half of the light that fell on them. A glass lens would do better, except that a lens big enough for the job would be enormously thick and heavy.

The answer came from a French road engineer with poor health and a gift for mathematics. His name was Augustin Fresnel. He knew that a lens does its work at the surface, where the light bends, and that the glass in the middle is mostly along for the ride. So he left the middle out. He built his lens from thin rings, each ground to its own angle, and together they gathered the glow of one lamp into a level beam.

In July of 1823, his lens was lit in the tower of Cordouan, at the mouth of the Gironde. It could be seen more than twenty miles away. Fresnel died four years later, at the age of thirty-nine, but within a few decades his glass beehives were shining on coasts all over the world.


Keeping time

The lens also made it easy to give each light its character. Set several panels around the flame, turn the whole assembly slowly, and the beams sweep the horizon like the spokes of a wheel. The lamp never goes out. It only seems to flash, as each spoke passes your ship.

Some of these lenses weighed several tons. From the 1890s, many were floated on a bath of mercury, and they turned so freely that a keeper could start one moving with a finger. Clockwork did the rest, driven by a weight that sank down the middle of the tower. Somebody had to wind it up again, all through the night, because a light that ran slow was giving a false name.

The keepers have nearly all gone now. The last in Britain left North Foreland, in Kent, in 1998. Ships steer by satellite, and many of the great lenses have given way to lamps that you could carry under one arm.

But the characters remain. Electronics can fail, and a careful sailor still likes a second opinion. So the old towers go on introducing themselves, every few seconds, to anyone who happens to be passing.`,
  },
  {
    id: 'sample-bees',
    title: 'How a Swarm Makes Up Its Mind',
    text: `On a warm morning in late spring, a crowded colony of honeybees divides in two. The old queen pours out of the hive with some ten thousand workers, and they settle on a nearby branch in a humming lump about the size of a football. They have no shelter, and only the honey in their stomachs. Within a few days they must choose a new home, and a poor choice will kill them when winter comes.

You might suppose that the queen decides. In fact, she has no say at all.


The scouts go out

The work falls to a few hundred experienced foragers. They fan out across the countryside, poking into hollow trees, chimneys and holes in walls. A scout who finds a promising cavity may spend half an hour on it, walking the inner surfaces and making short flights from side to side, like a careful tenant with a tape measure.

She knows what she wants. The ideal home holds about forty litres. It is well above the ground, with a small entrance that is easy to defend, preferably facing the sun.

If she likes the place, she flies back and dances on the backs of her sisters. She runs forward, shaking her body from side to side, then circles round and runs again. The angle of the run gives the direction, measured from the sun. Its duration gives the distance. This is the waggle dance, and decoding it earned Karl von Frisch a share of a Nobel Prize in 1973.

One of his students, Martin Lindauer, noticed something odd about the dancers on a swarm. They carried no pollen. Some were dusted with soot, and others with red brick. This was Munich, just after the war, and he realised that the bees had been house hunting in the ruins.


An honest argument

At first, the scouts advertise many different places at once. How do they ever agree? The biologist Thomas Seeley spent years on that question. He took swarms to Appledore, a windy island off the coast of Maine with hardly any trees, where the only homes on offer were the wooden boxes he had brought with him. He labelled thousands of bees, one at a time, and watched.

The rules turned out to be simple. A scout dances longer for a better site, so better sites attract more visitors. No visitor takes the news on trust. She flies out and inspects the place herself before she dances for it. And every scout, however keen, dances a little less each time she returns, until she falls quiet and leaves the matter to others.

Support for a middling site therefore fades away, while support for an excellent one keeps being renewed. When enough scouts find themselves gathered at one entrance, the question is settled. They go back and push through the cluster, making a high piping sound that tells everyone to warm up their flight muscles. Then the whole swarm takes to the air in about a minute.

When Seeley offered his bees four adequate boxes and one very good one, they chose the best in four trials out of five. It is not a bad record for a committee. Look widely, check for yourself, say what you found, and then be willing to stop talking.`,
  },
  {
    id: 'sample-readers',
    title: 'The Reader on the Factory Floor',
    text: `Rolling a cigar is quiet work. There is the rustle of the leaf, the tap of a curved blade on a wooden board, and not much else. It takes years to learn, but once the hands know their business, the mind is free to wander. In Havana, in 1865, the workers of a factory called El Fígaro decided to give it somewhere to go.

They chose one of their number to put down his tools and read aloud. The rest made up his lost wages from their own pockets. The idea spread from workshop to workshop, and soon there was a new profession. In Spanish he was simply the lector, the reader.


News in the morning, novels after lunch

The lector sat on a raised platform, above the rows of benches. There were no microphones, so he needed a voice that could reach several hundred people and last for hours. Candidates were auditioned. The best were actors at heart, who gave every character a different voice and knew just where to stop for the day.

Mornings were usually for the newspapers. Afternoons were for fiction, in daily instalments, and the workers voted on the book. They heard Cervantes and Victor Hugo, Zola and Dumas. A long novel might last for months, and people carried each episode home to retell at supper. When a passage pleased them, they rapped their blades on the tables by way of applause.

Many of these listeners had spent little time in school, and some could not read at all. Yet they could argue about French literature and foreign wars with anyone in town. The story goes that one famous brand of cigar, the Montecristo, owes its name to a favourite book of the people who rolled it.


A dangerous habit

Not everyone was delighted. Within months, the Spanish colonial government had banned the readings, for fear of where they might lead. But the custom came back, and when cigar makers moved to Florida, they took it with them, first to Key West and then to Tampa.

There the lectors became local celebrities, well dressed and well paid. Because the workers hired them, the owners had little control over what was read, and it often included the labour press. In 1931, with the Depression deepening, the factory owners of Tampa had the platforms torn out. The workers went on strike. They lost, and the readers never returned.

In Cuba, though, the tradition survived. It outlasted the radio, which was expected to finish it off, and in 2012 it was declared part of the nation's cultural heritage. Today many of the readers are women. They have microphones now, and they mix the news with recipes, horoscopes and detective stories.

We tend to think of reading as something done alone, in silence, sitting still. For much of history it was just as often a thing you did with your ears, in company, while your hands got on with something else. Monks were read to at their meals. Families were read to over their sewing.

So if you are hearing this while you walk to the station, or wash the dishes, you are not cutting a corner. You are taking your seat at a very long bench.`,
  },
];
