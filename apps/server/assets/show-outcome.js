// The site around a frame stays scrolled to the button that was pressed, which can leave the answer out of sight.
document.querySelector('.outcome')?.scrollIntoView({ block: 'center' });
