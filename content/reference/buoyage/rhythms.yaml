# Each run is [count, seconds lit, seconds dark]. The rest of the period is dark.
single: { character: Fl, periodSeconds: 5, runs: [[1, 0.5, 0]] }
group-2: { character: Fl(2), periodSeconds: 5, runs: [[2, 0.4, 0.8]] }
group-4: { character: Fl(4), periodSeconds: 12, runs: [[4, 0.5, 1.5]] }
composite: { character: Fl(2+1), periodSeconds: 10, runs: [[1, 0.5, 0.7], [1, 0.5, 2.1], [1, 0.5, 0]] }
# A continuous sample has 12 flashes: 3, 6 or 9 would read as another cardinal mark.
quick: { character: Q, periodSeconds: 12, isContinuous: true, runs: [[12, 0.3, 0.7]] }
very-quick: { character: VQ, periodSeconds: 6, isContinuous: true, runs: [[12, 0.2, 0.3]] }
quick-3: { character: Q(3), periodSeconds: 10, runs: [[3, 0.3, 0.7]] }
very-quick-3: { character: VQ(3), periodSeconds: 5, runs: [[3, 0.2, 0.3]] }
quick-6: { character: Q(6)+LFl, periodSeconds: 15, runs: [[6, 0.3, 0.7], [1, 2, 0]] }
very-quick-6: { character: VQ(6)+LFl, periodSeconds: 10, runs: [[6, 0.2, 0.3], [1, 2, 0]] }
quick-9: { character: Q(9), periodSeconds: 15, runs: [[9, 0.3, 0.7]] }
very-quick-9: { character: VQ(9), periodSeconds: 10, runs: [[9, 0.2, 0.3]] }
long-flash: { character: LFl, periodSeconds: 10, runs: [[1, 2, 0]] }
isophase: { character: Iso, periodSeconds: 4, runs: [[1, 2, 0]] }
occulting: { character: Oc, periodSeconds: 4, runs: [[1, 3, 0]] }
morse-a: { character: Mo(A), periodSeconds: 8, runs: [[1, 0.5, 0.5], [1, 2, 0]] }
alternating: { character: Al.Oc, periodSeconds: 3, runs: [[2, 1, 0.5]] }
